.day {
  margin-bottom: var(--space-xl);
}
.day h2 {
  margin-bottom: var(--space-xxs);
  color: var(--color-text-secondary);
  font: var(--font-card-title);
}
