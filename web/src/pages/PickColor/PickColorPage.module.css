.columns,
.picker {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-md);
  align-items: start;
}

/* In one column, the form's button would outrank "Choose photo" with a color from elsewhere. */
@media (max-width: 719px) {
  .columns[data-photo-missing='true'] form {
    display: none;
  }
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
