.card {
  position: relative;
  border-radius: var(--radius-control);
  box-shadow: inset 0 0 0 1px var(--color-control-border);
}
.card:hover {
  box-shadow:
    inset 0 0 0 1px var(--color-control-border),
    0 2px 12px var(--color-swatch-hairline);
}

.strip {
  display: block;
  width: 100%;
  height: clamp(72px, 8vw, 112px);
  border-radius: var(--radius-control) var(--radius-control) 0 0;
}

/* The whole card shops the palette, apart from the controls that are raised above this. */
.strip::after {
  position: absolute;
  inset: 0;
  content: '';
}
.details :is(button, input) {
  position: relative;
}

.details {
  display: flex;
  align-items: center;
  min-height: 68px;
  padding: var(--space-xs) var(--space-xxs) var(--space-xs) var(--space-sm);
}
.text {
  flex: 1;
  min-width: 0;
}
.label {
  font: var(--font-price);
  overflow-wrap: anywhere;
}
