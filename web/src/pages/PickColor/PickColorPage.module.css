.columns,
.picker {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-md);
  align-items: start;
}

@media (min-width: 720px) {
  .columns {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
    gap: clamp(32px, 5vw, 72px);
  }
  .picker {
    gap: var(--space-xl);
  }
}
