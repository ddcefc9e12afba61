import {html} from './html.js';
import {renderPage} from './layout.js';

export function renderNotFoundPage(store) {
  return renderPage({
    store,
    title: 'Product not found',
    content: html`<section class="intro">
      <h1>We no longer carry this product</h1>
      <a href="/${store.slug}">See what’s new</a>
    </section>`,
  });
}
