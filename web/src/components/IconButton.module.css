.button {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--size-touch-target);
  height: var(--size-touch-target);
  border-radius: var(--radius-full);
  outline-offset: -2px;
}

.button:hover {
  background: var(--color-tile);
}
.button:disabled {
  opacity: 0.35;
}
