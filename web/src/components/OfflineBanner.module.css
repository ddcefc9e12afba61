.banner {
  display: flex;
  gap: var(--space-xs);
  align-items: center;
  margin: 0 calc(-1 * var(--page-margin));
  padding: var(--space-xs) var(--page-margin);
  background: var(--color-text);
  color: var(--color-divider);
  font: var(--font-caption);
}

.banner strong {
  color: var(--color-surface);
  font: var(--font-card-title);
}
