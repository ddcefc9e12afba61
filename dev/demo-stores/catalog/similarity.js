import {converter, differenceCiede2000} from 'culori';

const toLab = converter('lab65');
const getDeltaE = differenceCiede2000();

/** Returns `{product, deltaE}` for each of `products`, closest to `colorHex` first (CIEDE2000). */
export function rankByColor(products, colorHex) {
  const target = toLab(colorHex);
  return products
    .map(product => ({product, deltaE: getDeltaE(target, product.colorHex)}))
    .sort((first, second) => first.deltaE - second.deltaE);
}
