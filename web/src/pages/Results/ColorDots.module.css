.dots {
  position: relative;
  display: flex;
  flex: 1;
  padding: var(--space-xxs) var(--space-xxl) var(--space-xxs) 0;
  overflow-x: auto;
  scrollbar-width: none;
  /* The fade shows that the row scrolls. */
  mask-image: linear-gradient(to left, transparent, black var(--space-xxl));
}

.dots [aria-current='true'] span {
  outline: 2px solid var(--color-text);
  outline-offset: 2px;
}
