.field {
  display: grid;
  gap: 6px;
}
.label {
  font: var(--font-card-title);
}

.control {
  width: 100%;
  min-height: var(--size-touch-target);
  padding: 10px var(--space-sm);
  border: 1px solid var(--color-control-border);
  border-radius: var(--radius-control);
  background: var(--color-surface);
  /* Mobile Safari zooms in on a field with smaller text. */
  font-size: 1rem;
  outline-offset: -1px;
  resize: vertical;
}

.control::placeholder {
  color: var(--color-caption);
}
.control[aria-invalid='true'] {
  border-color: var(--color-error);
  outline-color: var(--color-error);
}
.error {
  color: var(--color-error);
  font: var(--font-caption);
}
