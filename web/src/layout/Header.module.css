.header {
  position: sticky;
  top: 0;
  z-index: 2;
  background: var(--color-surface);
  box-shadow: inset 0 -1px var(--color-divider);
}

.row {
  display: flex;
  align-items: center;
  max-width: 1440px;
  height: var(--header-height);
  margin: 0 auto;
  padding: 0 var(--page-margin);
}

/* As wide as the logo and the share dot, so that the navigation never shifts. */
.brand {
  display: flex;
  align-items: center;
  min-width: 156px;
}

.logo {
  padding: 6px 0;
  font: var(--font-title);
  letter-spacing: -0.045em;
}

.tools {
  display: flex;
  margin: 0 -10px 0 auto;
}

.tool {
  display: flex;
  gap: var(--space-xs);
  align-items: center;
  height: var(--size-touch-target);
  padding: 0 10px;
  border-radius: var(--radius-control);
  font: var(--font-card-title);
}

.tool:hover {
  background: var(--color-tile);
}
.tool:disabled {
  opacity: 0.35;
}

@media (max-width: 1099px) {
  .tool > span:last-child {
    position: absolute;
    width: 1px;
    overflow: hidden;
    clip-path: inset(50%);
    white-space: nowrap;
  }
}

@media (min-width: 1100px) {
  .tools {
    gap: var(--space-xs);
  }
}
