.link {
  display: flex;
  gap: var(--space-xs);
  align-items: center;
  justify-self: start;
  min-height: var(--size-touch-target);
  margin-bottom: calc(-1 * var(--space-xs));
  color: var(--color-accent);
  font: var(--font-card-title);
  overflow-wrap: anywhere;
}
.link:hover {
  text-decoration: underline;
}

.strip {
  flex: none;
  width: 48px;
  height: 24px;
  border-radius: var(--radius-tile);
}
