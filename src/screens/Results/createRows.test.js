import {createProduct} from '@huelark/core/testing/factories';

import {createRows} from './createRows';

function createSection({productCount = 2, ...overrides} = {}) {
  return {
    colorHex: '#3366CC',
    status: 'ready',
    products: Array.from({length: productCount}, () => createProduct()),
    hasMore: false,
    pagingStatus: 'idle',
    ...overrides,
  };
}

const listTypes = sections => createRows(sections).map(row => row.type);

test.each([
  ['loading', {status: 'loading'}, ['heading', 'skeleton']],
  ['failed', {status: 'failed'}, ['error']],
  ['empty', {productCount: 0}, ['heading', 'noProducts', 'scheme']],
  ['complete', {}, ['heading', 'products', 'scheme']],
  ['incomplete', {hasMore: true}, ['heading', 'products', 'skeleton']],
  [
    'interrupted',
    {hasMore: true, pagingStatus: 'failed'},
    ['heading', 'products', 'more', 'scheme'],
  ],
])('lays out a single color that is %s', (_name, overrides, expectedTypes) => {
  expect(listTypes([createSection(overrides)])).toEqual(expectedTypes);
});

test('gives each incomplete palette section a button, and no Scheme panel', () => {
  const sections = [
    createSection({hasMore: true}),
    createSection({colorHex: '#CC9933'}),
  ];

  expect(listTypes(sections).join(' ')).toBe(
    'heading products more heading products',
  );
});

test('keeps the cached sections of a palette when another fails', () => {
  const sections = [
    createSection(),
    createSection({colorHex: '#CC9933', status: 'failed'}),
  ];

  expect(listTypes(sections).join(' ')).toBe(
    'heading products heading sectionError',
  );
});

test('leaves an odd product alone in the last row', () => {
  const rows = createRows([createSection({productCount: 3})]);

  expect(rows.flatMap(row => row.products?.length ?? [])).toEqual([2, 1]);
});
