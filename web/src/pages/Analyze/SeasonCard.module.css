.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-sm);
  padding: clamp(16px, 2.2vw, 32px);
  padding-bottom: clamp(8px, 1.6vw, 24px);
  border-radius: var(--radius-sheet);
  background: var(--color-tile);
  text-align: center;
  overflow-wrap: anywhere;
}

.card > svg {
  justify-self: center;
  width: clamp(208px, 22vw, 300px);
}

.caption {
  composes: caption from global;
  font-weight: 600;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.swatches {
  display: flex;
  flex-wrap: wrap;
  gap: 0 var(--space-sm);
  padding-top: var(--space-xs);
  border-top: 1px solid var(--color-swatch-hairline);
  font: var(--font-card-title);
  font-weight: 500;
}
.swatches div {
  display: flex;
  gap: 6px;
  align-items: center;
}
.swatches button {
  margin-left: auto;
}
