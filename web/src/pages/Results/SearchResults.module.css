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
