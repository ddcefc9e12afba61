// Usage, from the repository root: node dev/demo-stores/reportCoverage.js
import {
  createColorSets,
  measureCoverage,
  PAGE_SIZE,
} from './catalog/coverage.js';
import {createProducts} from './catalog/products.js';

const RANDOM_COLOR_COUNT = 2000;

const products = createProducts();
const rows = Object.entries(createColorSets(RANDOM_COLOR_COUNT)).map(
  ([colorSet, colors]) => {
    const results = colors.map(colorHex => measureCoverage(products, colorHex));
    const getMinimum = field =>
      Math.min(...results.map(result => result[field]));
    return {
      colorSet,
      colorCount: colors.length,
      fullPageCount: results.filter(({matchCount}) => matchCount >= PAGE_SIZE)
        .length,
      minMatchCount: getMinimum('matchCount'),
      minItemCount: getMinimum('itemCount'),
      minStoreCount: getMinimum('storeCount'),
    };
  },
);

console.log(`${products.length} products`);
console.table(rows);
