.main {
  max-width: 1440px;
  margin: 0 auto;
  padding: 0 var(--page-margin) calc(var(--tab-bar-height) + var(--space-xxl));
}

.skipButton {
  position: fixed;
  top: var(--space-xs);
  left: var(--space-xs);
  z-index: 4;
  padding: var(--space-sm) var(--space-md);
  border-radius: var(--radius-control);
  background: var(--color-surface);
  font-weight: 600;
}

.skipButton:not(:focus) {
  translate: 0 -200%;
}
