.grid {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: var(--space-lg) var(--space-sm);
}

@media (min-width: 600px) {
  .grid {
    grid-template-columns: repeat(auto-fill, minmax(200px, 1fr));
    gap: var(--space-xl) var(--space-md);
  }
}

.skeletons {
  composes: grid;
  animation: appear 0s var(--duration-skeleton-delay) backwards;
}
.skeleton {
  animation: pulse 1.5s ease-in-out infinite;
}
.skeleton span {
  display: block;
  width: 80%;
  height: 13px;
  margin-top: 9px;
  border-radius: var(--radius-tile);
  background: var(--color-divider);
}
.skeleton :nth-child(1) {
  width: auto;
  height: auto;
  aspect-ratio: 1;
  margin: 0;
  border-radius: var(--radius-control);
}
.skeleton :nth-child(3) {
  width: 55%;
}
.skeleton :nth-child(4) {
  width: 35%;
  height: 17px;
}

@keyframes appear {
  from {
    visibility: hidden;
  }
  to {
    visibility: hidden;
  }
}
@keyframes pulse {
  50% {
    opacity: 0.55;
  }
}
