.ring {
  display: block;
  flex: none;
  background: conic-gradient(in hsl longer hue, hsl(0 90% 56%), hsl(0 90% 56%));
  mask: radial-gradient(
    closest-side,
    transparent 62%,
    black 66% 92%,
    transparent 96%
  );
}
