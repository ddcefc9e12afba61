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
  padding: var(--space-md);
  border: 1px solid var(--color-control-border);
  border-radius: var(--radius-control);
}
.seasons [aria-pressed='true'] {
  border-color: var(--color-accent);
  background: var(--color-accent-tint);
  color: var(--color-accent);
}
