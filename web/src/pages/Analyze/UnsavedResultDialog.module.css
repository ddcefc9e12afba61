.strip {
  height: 48px;
  margin-bottom: var(--space-xs);
  border-radius: var(--radius-tile);
}
