import seedrandom from 'seedrandom';

import {html} from './html.js';
import {renderPage, renderProductGrid} from './layout.js';

const FEATURED_PRODUCT_COUNT = 24;

export function renderStorePage(store, products) {
  const random = seedrandom(store.slug);
  const featuredProducts = products
    .map(product => ({product, rank: random()}))
    .sort((first, second) => first.rank - second.rank)
    .slice(0, FEATURED_PRODUCT_COUNT)
    .map(({product}) => product);
  return renderPage({
    store,
    title: store.tagline,
    content: html`<section class="intro"><h1>${store.tagline}</h1></section>
      <section>${renderProductGrid(featuredProducts)}</section>`,
  });
}
