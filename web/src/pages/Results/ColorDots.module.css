.dots {
  position: sticky;
  top: var(--header-height);
  z-index: 1;
  display: flex;
  margin: 0 calc(-1 * var(--page-margin));
  padding: var(--space-xxs) calc(var(--page-margin) - var(--space-xs));
  overflow-x: auto;
  border-bottom: 1px solid var(--color-divider);
  background: var(--color-surface);
  scrollbar-width: none;
}

.dots [aria-current='true'] span {
  outline: 2px solid var(--color-text);
  outline-offset: 2px;
}
