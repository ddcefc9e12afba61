.view {
  position: relative;
  height: clamp(240px, 100dvh - 500px, 460px);
  overflow: hidden;
  border-radius: var(--radius-control);
  background: var(--color-tile);
  cursor: crosshair;
  touch-action: none;
  user-select: none;
}
.photo {
  position: absolute;
}
.controls {
  display: flex;
  align-items: center;
  margin-bottom: calc(-1 * var(--space-xs));
}
.touchHint {
  composes: caption from global;
  flex: 1;
}
.mouseHint {
  composes: caption from global;
  flex: 1;
}

@media (pointer: coarse) {
  .mouseHint {
    display: none;
  }
}
@media not (pointer: coarse) {
  .touchHint {
    display: none;
  }
}
