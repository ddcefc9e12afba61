.chips {
  display: flex;
  gap: var(--space-xs);
  margin: 0 calc(-1 * var(--page-margin));
  padding: clamp(12px, 1.6vw, 20px) var(--page-margin) var(--space-sm);
  overflow-x: auto;
  scrollbar-width: none;
}

.chip {
  flex: none;
  min-width: var(--size-touch-target);
  height: 38px;
  padding: 0 14px;
  border: 1px solid var(--color-control-border);
  border-radius: var(--radius-control);
  background: var(--color-surface);
  font: var(--font-card-title);
  font-weight: 500;
  appearance: none;
  cursor: pointer;
}

.chip:hover {
  border-color: var(--color-text);
}

.chip[aria-pressed='true'],
.chip[data-selected='true'] {
  border-color: var(--color-accent);
  background: var(--color-accent-tint);
  color: var(--color-accent);
}

.department {
  position: relative;
  flex: none;
  padding-right: var(--space-xs);
  border-right: 1px solid var(--color-divider);
}
.department:last-child {
  border-color: transparent;
}
.department select {
  padding-right: var(--space-xxl);
}
.department svg {
  position: absolute;
  top: 50%;
  right: 18px;
  translate: 0 -50%;
  pointer-events: none;
}

/* A mouse cannot swipe a row that has no scrollbar. */
@media (pointer: fine) {
  .chips {
    flex-wrap: wrap;
  }
}

@media (pointer: coarse) {
  .chip {
    height: var(--size-touch-target);
  }
}
