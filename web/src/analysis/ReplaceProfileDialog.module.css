.row {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  gap: var(--space-sm);
  align-items: center;
  padding: var(--space-xs) 0;
  border-top: 1px solid var(--color-divider);
  overflow-wrap: anywhere;
}
.strip {
  width: 60px;
  height: 40px;
  border-radius: var(--radius-tile);
}
