.form {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) 116px;
  gap: var(--space-sm);
  align-items: center;
  background: var(--color-surface);
}

.preview {
  width: 44px;
  aspect-ratio: 1;
  border-radius: var(--radius-control);
  box-shadow: var(--hairline);
  forced-color-adjust: none;
}

/* The field's input and its error take separate cells of this grid. */
.form > div:has(input) {
  display: contents;
}
.form input {
  text-align: center;
  font-weight: 500;
}
.form [role='alert'],
.form button {
  grid-column: 1 / -1;
}

@media (max-width: 719px) {
  .form {
    position: sticky;
    bottom: var(--tab-bar-height);
    margin: 0 calc(-1 * var(--page-margin)) calc(-1 * var(--space-xxl));
    padding: var(--space-sm) var(--page-margin);
    border-top: 1px solid var(--color-divider);
  }
}

@media (min-width: 720px) {
  .form {
    grid-template-columns: minmax(0, 1fr) 116px;
    gap: var(--space-md);
  }
  .preview {
    grid-column: 1 / -1;
    width: auto;
    border-radius: var(--radius-sheet);
  }
}
