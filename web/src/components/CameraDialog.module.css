.frame {
  position: relative;
  height: min(56dvh, 420px);
  overflow: hidden;
  border-radius: var(--radius-control);
  background: var(--color-text);
}
.video {
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.video[data-mirrored='true'] {
  scale: -1 1;
}

.faceGuide {
  position: absolute;
  top: 50%;
  left: 50%;
  height: 76%;
  aspect-ratio: 3 / 4;
  border: 2px solid var(--color-surface);
  border-radius: 50%;
  box-shadow: 0 0 0 100vmax var(--color-scrim);
  translate: -50% -50%;
}
