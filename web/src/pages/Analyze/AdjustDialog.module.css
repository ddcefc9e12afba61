.strip {
  height: 40px;
  border-radius: var(--radius-tile);
}
.error {
  color: var(--color-error);
  font: var(--font-caption);
}
.seasons {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: var(--space-xs);
}
.seasons button {
  display: grid;
  padding: var(--space-sm);
  border: 1px solid var(--color-control-border);
  border-radius: var(--radius-control);
}
.sample {
  height: 34px;
  margin-bottom: var(--space-xs);
  border-radius: var(--radius-tile);
}
.seasons [aria-pressed='true'] {
  border-color: var(--color-accent);
  background: var(--color-accent-tint);
  color: var(--color-accent);
}
