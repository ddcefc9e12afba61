import {createColorSets, measureCoverage, PAGE_SIZE} from './coverage.js';
import {createProducts, getProductPath} from './products.js';
import {STORES} from '../stores.js';

const products = createProducts();
const colorSets = createColorSets(60);

function listDistinct(getValue) {
  return [...new Set(products.map(getValue))];
}

test('creates the same catalog on every call', () => {
  expect(createProducts().map(getProductPath)).toEqual(
    products.map(getProductPath),
  );
});

test('gives each product its own page', () => {
  expect(listDistinct(getProductPath)).toHaveLength(products.length);
});

test('has at least 6,000 products', () => {
  expect(products.length).toBeGreaterThanOrEqual(6000);
});

test('assigns products to every store', () => {
  expect(new Set(listDistinct(product => product.store))).toEqual(
    new Set(STORES),
  );
});

test('has products for women, men and kids', () => {
  expect(listDistinct(product => product.department)).toEqual(
    expect.arrayContaining(['women', 'men', 'kids']),
  );
});

test('has no green or blue makeup', () => {
  const greenOrBlueMakeup = products.filter(
    ({item, lab}) => item.category === 'makeup' && lab.a < 10,
  );

  expect(greenOrBlueMakeup.map(getProductPath)).toEqual([]);
});

test.each(Object.keys(colorSets))('fills a page for every %s color', name => {
  const results = colorSets[name].map(hex => measureCoverage(products, hex));

  expect(results.filter(result => result.matchCount < PAGE_SIZE)).toEqual([]);
});

test('mixes items and stores on a first page', () => {
  const results = colorSets.neutral.map(hex => measureCoverage(products, hex));

  expect(
    results.filter(
      ({itemCount, storeCount}) => itemCount < PAGE_SIZE / 2 || storeCount < 4,
    ),
  ).toEqual([]);
});
