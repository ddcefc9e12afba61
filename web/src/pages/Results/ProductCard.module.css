.item {
  container-type: inline-size;
}

.card {
  display: grid;
  grid-template:
    'tile tile' auto 'title title' auto 'retailer match' 1fr 'price price' auto / minmax(
      0,
      1fr
    )
    auto;
  gap: 2px var(--space-xxs);
  align-items: start;
  height: 100%;
  border-radius: var(--radius-control);
  outline-offset: 4px;
}

.tile {
  grid-area: tile;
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
  grid-area: title;
  display: -webkit-box;
  overflow: hidden;
  font: var(--font-card-title);
  letter-spacing: -0.012em;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.retailer {
  composes: caption from global;
  grid-area: retailer;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.match {
  composes: caption from global;
  display: flex;
  grid-area: match;
  gap: var(--space-xxs);
  align-items: center;
}

.price {
  grid-area: price;
  font: var(--font-price);
  letter-spacing: -0.012em;
  overflow-wrap: anywhere;
}

/* On a narrow card the match moves beside the price, leaving the retailer a whole line. */
@container (max-width: 180px) {
  .card {
    grid-template-areas: 'tile tile' 'title title' 'retailer retailer' 'price match';
  }
  .match {
    align-self: center;
  }
}
