.actions {
  position: sticky;
  bottom: var(--tab-bar-height);
  display: grid;
  grid-template-columns: minmax(min-content, 1fr) 2fr;
  gap: var(--space-sm);
  padding: var(--space-sm) 0;
  background: var(--color-surface);
}
