.day {
  margin-bottom: var(--space-xl);
}
.day h2 {
  margin-bottom: var(--space-xxs);
  color: var(--color-caption);
  font: var(--font-caption);
  font-weight: 600;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}
