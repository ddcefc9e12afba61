.intro {
  display: grid;
  gap: var(--space-xxs);
  place-content: center;
  justify-items: center;
  padding: var(--space-md) 10%;
  border-radius: var(--radius-sheet);
  background: var(--color-tile);
  text-align: center;
}
.intro h1 {
  margin-top: clamp(4px, 1.4vw, 20px);
}

.tips {
  display: grid;
  gap: var(--space-xs);
}
.tips li,
.consent {
  display: flex;
  gap: 10px;
  align-items: center;
}
.tips svg {
  color: var(--color-accent);
}

.consent {
  composes: caption from global;
  padding: var(--space-md) 0 var(--space-xxs);
  border-top: 1px solid var(--color-divider);
}
