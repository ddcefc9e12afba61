.compact {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm) var(--space-xl);
  align-items: center;
  justify-content: space-between;
  padding: var(--space-md);
  border-radius: var(--radius-control);
  background: var(--color-tile);
}

.actions {
  display: grid;
  gap: var(--space-sm);
  justify-items: center;
}
