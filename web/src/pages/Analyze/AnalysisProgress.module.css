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
  height: var(--space-xxs);
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-full);
  background: var(--color-divider);
  appearance: none;
}
.progress progress::-webkit-progress-bar {
  background: none;
}
.progress progress::-webkit-progress-value {
  background: var(--color-accent);
}
.progress progress::-moz-progress-bar {
  background: var(--color-accent);
}
