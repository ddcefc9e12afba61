.progress {
  display: grid;
  gap: var(--space-xxs);
  justify-items: center;
  padding-top: 14dvh;
}
.progress h1 {
  margin-top: var(--space-lg);
  font: var(--font-heading);
}
.progress progress {
  width: 220px;
  margin: var(--space-sm) 0 var(--space-xl);
  accent-color: var(--color-accent);
}
