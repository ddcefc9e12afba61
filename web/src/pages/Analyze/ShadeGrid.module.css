.grid {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: var(--space-sm) var(--space-xs);
  color: var(--color-text-secondary);
  font: var(--font-caption);
}
.grid button {
  width: 100%;
  border-radius: var(--radius-tile);
  vertical-align: top;
}
.tile {
  display: grid;
  place-items: center;
  aspect-ratio: 3 / 2;
  margin-bottom: var(--space-xxs);
  border-radius: var(--radius-tile);
  box-shadow: var(--hairline);
  forced-color-adjust: none;
}
