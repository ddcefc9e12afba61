.swatch {
  display: grid;
  flex: none;
  place-items: center;
  box-shadow: var(--hairline);
  forced-color-adjust: none;
}
.dot {
  composes: swatch;
  border-radius: var(--radius-full);
}
.tile {
  composes: swatch;
  border-radius: var(--radius-control);
}
