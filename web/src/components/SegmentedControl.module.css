.control {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  border: 1px solid var(--color-divider);
  border-radius: 10px;
  background: var(--color-tile);
}

.segment {
  position: relative;
  display: grid;
  place-items: center;
  min-height: var(--size-touch-target);
  border-radius: 9px;
  color: var(--color-text-secondary);
  font: var(--font-card-title);
}

.segment input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.segment:has(:checked) {
  background: var(--color-surface);
  color: var(--color-text);
  box-shadow: 0 0 0 1px var(--color-control-border);
}
