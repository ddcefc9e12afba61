.button {
  display: inline-flex;
  gap: var(--space-xs);
  align-items: center;
  justify-content: center;
  min-height: var(--size-button);
  padding: 0 var(--space-lg);
  border-radius: var(--radius-control);
  font: var(--font-price);
  text-align: center;
}

.button:hover:not(:disabled) {
  filter: brightness(0.96);
}
.button:disabled {
  background: var(--color-divider);
  color: var(--color-caption);
  box-shadow: none;
}

.primary {
  composes: button;
  background: var(--color-primary);
}

.secondary {
  composes: button;
  background: var(--color-surface);
  box-shadow: inset 0 0 0 1px var(--color-control-border);
}

.destructive {
  composes: button;
  background: var(--color-error);
  color: var(--color-surface);
}

.text {
  display: inline-flex;
  flex: none;
  align-items: center;
  min-height: var(--size-touch-target);
  color: var(--color-accent);
  font: var(--font-card-title);
}

.text:hover {
  text-decoration: underline;
}
