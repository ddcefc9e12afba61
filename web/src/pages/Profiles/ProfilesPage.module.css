.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 320px), 1fr));
  gap: var(--space-md);
}
.limit {
  margin-bottom: var(--space-md);
  color: var(--color-text-secondary);
}
