.wheel {
  position: relative;
  width: min(100%, 440px, max(240px, 100dvh - 490px));
  aspect-ratio: 1;
  margin: 0 auto;
  cursor: crosshair;
  touch-action: none;
  user-select: none;
  forced-color-adjust: none;
}
.ring {
  position: absolute;
  border-radius: 50%;
}
.ringHole {
  composes: ring;
  background: var(--color-surface);
}

.square {
  position: absolute;
  border-radius: var(--radius-control);
  background-image:
    linear-gradient(transparent, black),
    linear-gradient(to right, white, transparent);
  box-shadow: var(--hairline);
}

.thumb {
  position: absolute;
  width: 28px;
  aspect-ratio: 1;
  border: 3px solid var(--color-surface);
  border-radius: 50%;
  box-shadow: 0 1px 4px rgb(0 0 0 / 40%);
  translate: -50% -50%;
  cursor: grab;
}
.thumb:focus-visible {
  outline: 3px solid var(--color-text);
  outline-offset: 0;
}
.hueThumb {
  composes: thumb;
  width: 12%;
}

@media (min-width: 720px) {
  .wheel {
    width: min(100%, 440px);
  }
}
