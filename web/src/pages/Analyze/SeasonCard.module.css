.card {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: var(--space-sm) var(--space-md);
  align-items: center;
  padding: clamp(16px, 2.2vw, 32px);
  padding-bottom: clamp(8px, 1.6vw, 24px);
  border-radius: var(--radius-sheet);
  background: var(--color-tile);
}

.ring {
  display: grid;
  place-items: center;
  width: clamp(72px, 10vw, 144px);
  aspect-ratio: 1;
  border-radius: 50%;
  box-shadow: var(--hairline);
}
.ring span {
  outline: 4px solid var(--color-tile);
}

.caption {
  composes: caption from global;
  font-weight: 600;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}
.reason {
  composes: secondary from global;
  grid-column: 1 / -1;
}

.swatches {
  display: flex;
  flex-wrap: wrap;
  grid-column: 1 / -1;
  gap: 0 var(--space-sm);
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
