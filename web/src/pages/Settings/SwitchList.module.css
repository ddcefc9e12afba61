.list {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 190px), 1fr));
  gap: 0 40px;
}
.row {
  display: flex;
  gap: var(--space-sm);
  align-items: center;
  justify-content: space-between;
  min-height: var(--size-touch-target);
  overflow-wrap: anywhere;
  cursor: pointer;
}

@media (min-width: 1000px) {
  .list {
    grid-template-columns: 1fr 1fr;
  }
}

.row input {
  flex: none;
  width: 44px;
  height: 26px;
  margin: 0;
  border-radius: var(--radius-full);
  background: radial-gradient(
      closest-side,
      var(--color-surface) 80%,
      transparent 86%
    )
    left / 26px no-repeat var(--color-control-border);
  appearance: none;
  cursor: inherit;
  transition: background 150ms;
  forced-color-adjust: none;
}

.row input:checked {
  background-color: var(--color-accent);
  background-position: right;
}

.skeleton {
  height: 20px;
  margin: var(--space-sm) 0;
  border-radius: var(--radius-tile);
  background: var(--color-divider);
}
