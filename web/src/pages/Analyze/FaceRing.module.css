.ring {
  display: grid;
  place-items: center;
  width: clamp(96px, 14vw, 168px);
  aspect-ratio: 1;
}
.ring svg {
  grid-area: 1 / 1;
}
.ring svg:last-child {
  stroke-width: 1.25;
}
.ring[data-spinning='true'] svg:first-child {
  animation: spin 4s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
