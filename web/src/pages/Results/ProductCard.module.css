.card {
  display: flex;
  flex-direction: column;
  gap: 2px;
  height: 100%;
  border-radius: var(--radius-control);
  outline-offset: 4px;
}

.tile {
  position: relative;
  display: grid;
  place-items: center;
  aspect-ratio: 1;
  margin-bottom: 6px;
  overflow: hidden;
  border-radius: var(--radius-control);
  background: var(--color-tile);
  color: var(--color-caption);
  outline: 1px solid var(--color-divider);
  outline-offset: -1px;
}

.tile img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
  transition: scale var(--duration-sheet);
}
.card:hover img {
  scale: 1.03;
}

.title {
  display: -webkit-box;
  overflow: hidden;
  font: var(--font-card-title);
  letter-spacing: -0.012em;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.line {
  composes: caption from global;
  display: flex;
  gap: var(--space-xxs);
  align-items: center;
  white-space: nowrap;
}
.retailer {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
}
.price {
  margin-top: auto;
  font: var(--font-price);
  letter-spacing: -0.012em;
}
