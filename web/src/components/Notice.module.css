.notice {
  display: flex;
  gap: var(--space-sm);
  margin: var(--space-sm) 0;
  padding: var(--space-sm) var(--space-md);
  border-radius: var(--radius-control);
  background: var(--color-tile);
  font: var(--font-card-title);
  font-weight: 400;
}

.notice strong {
  font-weight: 600;
}
