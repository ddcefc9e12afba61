.strip {
  display: grid;
  grid-auto-flow: column;
  height: 100%;
  overflow: hidden;
  border-radius: inherit;
  outline: 1px solid var(--color-swatch-hairline);
  outline-offset: -1px;
  forced-color-adjust: none;
}
