.circle {
  position: absolute;
  aspect-ratio: 1;
  border-radius: 50%;
  translate: -50% -50%;
}
.marker {
  composes: circle;
  width: 14px;
  border: 2px solid var(--color-surface);
  box-shadow: 0 0 0 1px var(--color-scrim);
}
.loupe {
  composes: circle;
  background: var(--color-tile);
  box-shadow:
    0 0 0 2px var(--color-surface),
    0 2px 10px var(--color-scrim);
}
.loupe canvas {
  display: block;
  width: 100%;
  border-radius: 50%;
  image-rendering: pixelated;
}

.loupe::before,
.loupe::after {
  position: absolute;
  inset: 0;
  content: '';
}
.loupe::before {
  border: 9px solid var(--sample-color);
  border-radius: 50%;
  box-shadow: inset 0 0 0 1px var(--color-surface);
}
.loupe::after {
  width: var(--sample-size);
  height: var(--sample-size);
  margin: auto;
  border: 1px solid var(--color-surface);
  box-shadow: 0 0 0 1px var(--color-scrim);
}
