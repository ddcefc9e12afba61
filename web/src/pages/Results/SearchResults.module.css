.paletteBar {
  position: sticky;
  top: var(--header-height);
  z-index: 1;
  display: flex;
  gap: clamp(8px, 1.6vw, 20px);
  align-items: center;
  min-height: 53px;
  margin: 0 calc(-1 * var(--page-margin));
  padding-left: var(--page-margin);
  border-bottom: 1px solid var(--color-divider);
  background: var(--color-surface);
}
.paletteBar h1 {
  max-width: 40%;
  overflow: hidden;
  font: var(--font-price);
  letter-spacing: -0.015em;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-xxl);
  align-items: start;
}
.sections {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-xxl);
}
.harmonies {
  display: grid;
  gap: var(--space-sm);
  order: 1;
}

@media (max-width: 1099px) {
  .harmonies[data-palette='true'] {
    display: none;
  }
}

@media (min-width: 1100px) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 300px;
    gap: 40px;
  }
  .harmonies {
    position: sticky;
    top: calc(var(--header-height) + var(--space-xl));
    padding-top: var(--space-sm);
  }
  .harmonies[data-palette='true'] {
    top: calc(var(--header-height) + 68px);
  }
}
