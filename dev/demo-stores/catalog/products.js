import {getColorName} from '@huelark/core/color/names';
import seedrandom from 'seedrandom';

import {findStore} from '../stores.js';
import {generateColors, SHADE_RANGES} from './colors.js';
import {ITEMS} from './items.js';
import {convertToLab} from './similarity.js';

/** Returns the demo catalog, which is the same on every call. */
export function createProducts() {
  return ITEMS.flatMap(createItemProducts);
}

export function getProductPath(product) {
  return `/${product.store.slug}/products/${product.id}`;
}

export function getImagePath(product) {
  return `/images/${product.item.image}/${product.colorHex.slice(1)}.jpg`;
}

export function getFeedColor({store, colorHex}) {
  return store.hasHexColors ? colorHex : getColorName(colorHex);
}

function createItemProducts(item) {
  const random = seedrandom(item.image);
  const colors = generateColors(SHADE_RANGES[item.shades], random);
  const productsByColorway = new Map();
  while (productsByColorway.size < item.productCount) {
    const style = item.styles[Math.floor(random() * item.styles.length)];
    const product = createProduct(item, style, colors.next().value);
    // The server keeps one product per style and feed color.
    const colorway = `${product.styleId} ${getFeedColor(product)}`;
    if (!productsByColorway.has(colorway)) {
      productsByColorway.set(colorway, product);
    }
  }
  return [...productsByColorway.values()];
}

function createProduct(item, style, colorHex) {
  const [storeSlug, department, title, price] = style;
  const styleId = title
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z -]/g, '')
    .replaceAll(' ', '-');
  return {
    id: `${styleId}-${colorHex.slice(1).toLowerCase()}`,
    styleId,
    title,
    store: findStore(storeSlug),
    item,
    department,
    price,
    colorHex,
    lab: convertToLab(colorHex),
  };
}
