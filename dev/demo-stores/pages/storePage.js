import {html} from './html.js';
import {renderPage, renderProductGrid} from './layout.js';

const FEATURED_PRODUCT_COUNT = 24;

export function renderStorePage(store, products) {
  const stride = Math.floor(products.length / FEATURED_PRODUCT_COUNT);
  const featuredProducts = Array.from(
    {length: FEATURED_PRODUCT_COUNT},
    (_, index) => products[index * stride],
  );
  return renderPage({
    store,
    title: store.tagline,
    content: html`<section class="intro"><h1>${store.tagline}</h1></section>
      <section>${renderProductGrid(featuredProducts)}</section>`,
  });
}
