import {getColorName} from '@huelark/core/color/names';

import {html} from './html.js';
import {formatPrice, renderPage, renderProductGrid} from './layout.js';
import {getImagePath, getProductPath} from '../catalog/products.js';
import {rankByColor} from '../catalog/similarity.js';

const OTHER_COLORWAY_COUNT = 6;
const RELATED_PRODUCT_COUNT = 4;
const SIZES = {
  clothing: {
    women: ['XS', 'S', 'M', 'L', 'XL'],
    men: ['S', 'M', 'L', 'XL', 'XXL'],
    kids: ['4Y', '6Y', '8Y', '10Y', '12Y'],
  },
  shoes: {
    women: ['6', '7', '8', '9', '10'],
    men: ['8', '9', '10', '11', '12'],
    kids: ['11', '12', '13', '1', '2'],
  },
};

export function renderProductPage(product, storeProducts) {
  const title = `${product.title} in ${getColorName(product.colorHex)}`;
  const relatedProducts = listRelatedProducts(product, storeProducts);

  return renderPage({
    store: product.store,
    title,
    content: html`<article>
        <img src="${getImagePath(product)}" alt="${title}" />
        <div class="details">
          <h1>${product.title}</h1>
          <p class="price">${formatPrice(product)}</p>
          ${renderColorways(product, storeProducts)} ${renderSizes(product)}
          <button popovertarget="notice">Add to bag</button>
          <p id="notice" popover>
            This is a demo store, so it has no checkout.
          </p>
          <p>${product.item.description}</p>
          <details>
            <summary>Shipping and returns</summary>
            <p>Ships in two business days. Returns are free for 30 days.</p>
          </details>
        </div>
      </article>
      <section>
        <h2>You may also like</h2>
        ${renderProductGrid(relatedProducts)}
      </section>`,
  });
}

/** The store's other styles, each in its color closest to that of `product`. */
function listRelatedProducts(product, storeProducts) {
  const productsByStyle = new Map();
  for (const match of rankByColor(storeProducts, product.colorHex)) {
    const {styleId} = match.product;
    if (styleId !== product.styleId && !productsByStyle.has(styleId)) {
      productsByStyle.set(styleId, match.product);
    }
  }
  return [...productsByStyle.values()].slice(0, RELATED_PRODUCT_COUNT);
}

function renderColorways(product, storeProducts) {
  const otherColorways = storeProducts
    .filter(other => other.styleId === product.styleId && other !== product)
    .slice(0, OTHER_COLORWAY_COUNT);
  const swatches = [product, ...otherColorways].map(
    colorway =>
      html`<a
        class="swatch"
        href="${getProductPath(colorway)}"
        style="background-color: ${colorway.colorHex}"
        aria-label="${getColorName(colorway.colorHex)}"
        aria-current="${colorway === product}"></a>`,
  );
  return html`<fieldset>
    <legend>Color: <strong>${getColorName(product.colorHex)}</strong></legend>
    ${swatches}
  </fieldset>`;
}

function renderSizes({item, department}) {
  const sizes = SIZES[item.category]?.[department];
  if (!sizes) {
    return '';
  }
  const options = sizes.map(
    size => html`<label><input type="radio" name="size" />${size}</label>`,
  );
  return html`<fieldset>
    <legend>Size</legend>
    ${options}
  </fieldset>`;
}
