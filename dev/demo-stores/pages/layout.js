import {getColorName} from '@huelark/core/color/names';

import {html} from './html.js';
import {getImagePath, getProductPath} from '../catalog/products.js';

export function formatPrice(product) {
  return `$${product.price.toFixed(2)}`;
}

export function renderPage({store, title, content}) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} | ${store.name}</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/store.css" />
      </head>
      <body class="${store.slug}">
        <header>
          <p class="banner">Free shipping over $75</p>
          <a class="wordmark" href="/${store.slug}">${store.name}</a>
        </header>
        <main>${content}</main>
        <footer>
          <strong>${store.domain}</strong>
          <p>${store.name} is a fictional store. Nothing here is for sale.</p>
        </footer>
      </body>
    </html>`.text;
}

export function renderProductGrid(products) {
  const cards = products.map(
    product =>
      html`<li>
        <a href="${getProductPath(product)}">
          <img src="${getImagePath(product)}" alt="" loading="lazy" />
          <strong>${product.title}</strong>
          <span
            >${getColorName(product.colorHex)} · ${formatPrice(product)}</span
          >
        </a>
      </li>`,
  );
  return html`<ul class="grid">
    ${cards}
  </ul>`;
}
