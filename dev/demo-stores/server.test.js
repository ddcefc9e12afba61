import {differenceCiede2000} from 'culori';
import sharp from 'sharp';

import {ITEMS} from './catalog/items.js';
import {findStore, STORES} from './stores.js';
import {spawnServer} from './testing/serverProcess.js';

const IMAGES = ITEMS.map(item => item.image);
const getDeltaE = differenceCiede2000();

let server;

beforeAll(async () => {
  server = await spawnServer('dev/demo-stores/server.js');
});

afterAll(() => server.stop());

async function fetchFeedRows({feedPath}) {
  const response = await fetch(server.url + feedPath);
  const lines = (await response.text()).split('\n').slice(0, -1);
  const [header, ...rows] = lines.map(line => line.split('\t'));
  return rows.map(row =>
    Object.fromEntries(header.map((name, index) => [name, row[index]])),
  );
}

async function fetchPixels(image, colorHex) {
  const response = await fetch(
    `${server.url}/images/${image}/${colorHex.slice(1)}.jpg`,
  );
  const data = await sharp(await response.arrayBuffer())
    .resize(150, 150, {kernel: 'nearest'})
    .raw()
    .toBuffer();
  return Array.from({length: data.length / 3}, (_, index) => {
    const [r, g, b] = [...data.subarray(index * 3, index * 3 + 3)].map(
      byte => byte / 255,
    );
    return {mode: 'rgb', r, g, b};
  });
}

/** The pixels of `image` in `colorHex` that change with the product's color. */
async function fetchTintedPixels(image, colorHex) {
  const [pixels, greenPixels] = await Promise.all([
    fetchPixels(image, colorHex),
    fetchPixels(image, '#00A000'),
  ]);
  return pixels.filter(
    (_, index) => greenPixels[index].g > 2 * greenPixels[index].r + 0.1,
  );
}

function getQuantile(pixels, channel, quantile) {
  const values = pixels
    .map(pixel => pixel[channel])
    .sort((first, second) => first - second);
  return values[Math.floor(values.length * quantile)];
}

describe('feeds', () => {
  test.each(STORES)(
    '$slug links to an image and a page that load',
    async store => {
      const [row] = await fetchFeedRows(store);

      const [image, page] = await Promise.all([
        fetch(row.image_link),
        fetch(row.link),
      ]);

      expect(image.headers.get('Content-Type')).toBe('image/jpeg');
      expect(await page.text()).toContain(`<h1>${row.title}</h1>`);
    },
  );

  test('describe a product with Google’s attributes', async () => {
    const [row] = await fetchFeedRows(findStore('little-tern'));

    expect(row).toMatchObject({
      price: expect.stringMatching(/^\d+\.\d\d USD$/),
      color: expect.stringMatching(/^#[0-9A-F]{6}$/),
      availability: 'in_stock',
      age_group: 'kids',
    });
  });

  test('of Kiln Lane have no hex colors', async () => {
    const rows = await fetchFeedRows(findStore('kiln-lane'));

    expect(rows.map(row => row.color).join(' ')).toMatch(/^[^#]+$/);
  });
});

describe('images', () => {
  test.each(IMAGES)('%s has the requested median color', async image => {
    const pixels = await fetchTintedPixels(image, '#3366CC');

    const [r, g, b] = ['r', 'g', 'b'].map(channel =>
      getQuantile(pixels, channel, 0.5),
    );
    expect(getDeltaE({mode: 'rgb', r, g, b}, '#3366CC')).toBeLessThan(2);
  });

  describe.each(['#FFFFFF', '#141416'])('in %s', colorHex => {
    test.each(IMAGES)('%s keeps its shading', async image => {
      const pixels = await fetchTintedPixels(image, colorHex);

      expect(
        getQuantile(pixels, 'g', 0.98) - getQuantile(pixels, 'g', 0.02),
      ).toBeGreaterThan(0.05);
    });
  });

  test('are cacheable', async () => {
    const response = await fetch(`${server.url}/images/dress/3366CC.jpg`);

    expect(response.headers.get('Cache-Control')).toMatch(/max-age=[1-9]/);
  });
});

describe('pages', () => {
  test('list products on a store’s home page', async () => {
    const response = await fetch(`${server.url}/northgate`);

    expect(
      (await response.text()).match(/\/northgate\/products\//g),
    ).toHaveLength(24);
  });

  test('explain that an unknown product is gone', async () => {
    const response = await fetch(`${server.url}/northgate/products/unknown`);

    expect(response.status).toBe(404);
    expect(await response.text()).toContain('We no longer carry this product');
  });
});

test.each([
  '/images/unknown/3366CC.jpg',
  '/images/dress/3366C.jpg',
  '/unknown/feed.tsv',
])('%s is not found', async path => {
  const response = await fetch(server.url + path);

  expect(response.status).toBe(404);
});
