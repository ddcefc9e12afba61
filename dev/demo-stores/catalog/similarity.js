import {converter, differenceCiede2000} from 'culori';

export const MAX_DELTA_E = 12;

export const convertToLab = converter('lab65');
const getDeltaE = differenceCiede2000();

/** Returns `{product, deltaE}` for the `products` within `maxDeltaE` (CIEDE2000) of `colorHex`, closest first. */
export function rankByColor(products, colorHex, maxDeltaE = Infinity) {
  const target = convertToLab(colorHex);
  return products
    .map(product => ({product, deltaE: getDeltaE(target, product.lab)}))
    .filter(({deltaE}) => deltaE <= maxDeltaE)
    .sort((first, second) => first.deltaE - second.deltaE);
}
