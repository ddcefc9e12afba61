import {getColorName} from '@huelark/core/color/names';
import seedrandom from 'seedrandom';

import {findStore} from '../stores.js';
import {generateColors, SHADE_RANGES} from './colors.js';
import {ITEMS} from './items.js';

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

function createItemProducts(item) {
  const random = seedrandom(item.image);
  const colors = generateColors(SHADE_RANGES[item.shades], random);
  return Array.from({length: item.productCount}, () => {
    const style = item.styles[Math.floor(random() * item.styles.length)];
    return createProduct(item, style, colors.next().value);
  });
}

function createProduct(item, style, colorHex) {
  const [storeSlug, department, styleName, price] = style;
  const styleId = styleName
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z -]/g, '')
    .replaceAll(' ', '-');
  return {
    id: `${styleId}-${colorHex.slice(1).toLowerCase()}`,
    styleId,
    title: styleName,
    store: findStore(storeSlug),
    item,
    department,
    price,
    colorHex,
    // Naming a color compares it with every known name, so it is deferred until read.
    get colorName() {
      return getColorName(colorHex);
    },
  };
}
