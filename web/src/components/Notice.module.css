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

.notice p {
  flex: 1;
  color: var(--color-text-secondary);
}
.notice button {
  align-self: center;
}

.notice strong {
  display: block;
  margin-bottom: 2px;
  color: var(--color-text);
  font-weight: 600;
}
