.region {
  position: fixed;
  inset: auto var(--space-md) calc(var(--tab-bar-height) + var(--space-xl));
  z-index: 3;
  display: flex;
  justify-content: center;
  pointer-events: none;
}

.toast {
  display: flex;
  gap: var(--space-lg);
  align-items: center;
  min-height: 48px;
  padding: 2px var(--space-md);
  border-radius: var(--radius-control);
  background: var(--color-text);
  color: var(--color-surface);
  overflow-wrap: anywhere;
  pointer-events: auto;
}

.action {
  flex: none;
  min-height: var(--size-touch-target);
  padding: 0 var(--space-xs);
  color: var(--color-primary);
  font-weight: 600;
  outline-color: var(--color-primary);
  outline-offset: -4px;
}
