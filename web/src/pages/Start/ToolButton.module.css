.button {
  display: flex;
  gap: var(--space-sm);
  align-items: center;
  padding: var(--space-sm);
  border: 1px solid var(--color-control-border);
  border-radius: var(--radius-control);
}
.button:hover:not(:disabled) {
  border-color: var(--color-text);
}
.button:disabled {
  color: var(--color-caption);
  filter: grayscale(1);
}
.icon {
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: var(--radius-control);
  background: var(--color-tile);
}
.text {
  display: grid;
  flex: 1;
}
.text strong {
  font: var(--font-price);
}
