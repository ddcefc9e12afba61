.pictures {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: var(--space-xs);
  height: clamp(150px, 42vw, 330px);
}

.tile {
  display: grid;
  grid-template: minmax(0, 1fr) auto / minmax(0, 1fr);
  min-height: 0;
  padding: var(--space-xs) 0 var(--space-sm);
  overflow: hidden;
  border-radius: var(--radius-control);
}

.tile img {
  width: 100%;
  height: 100%;
  object-fit: contain;
  transition: scale var(--duration-sheet);
}
.tile:hover img {
  scale: 1.04;
}

.name {
  display: flex;
  gap: 6px;
  align-items: center;
  justify-content: center;
  font: var(--font-caption);
  font-weight: 500;
}

@media (min-width: 1000px) {
  .pictures {
    grid-template: repeat(2, minmax(0, 1fr)) / 3fr 2fr;
    gap: var(--space-sm);
    height: 580px;
  }
  .tile {
    padding-bottom: var(--space-md);
    border-radius: var(--radius-sheet);
  }
  .tile:first-child {
    grid-row: span 2;
  }
  .name {
    font: var(--font-card-title);
  }
}
