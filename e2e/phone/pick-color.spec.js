import {
  createWheelLayout,
  getRingPoint,
  getSquarePoint,
} from '@huelark/core/picker/wheelGeometry';

import {getButton, getHeading, getProducts} from './support/shop.js';
import {performDrag, getCenter, startTouch} from './support/touch.js';
import {expect, getPreviewUrl, test} from '../support/fixtures.js';

const getHexField = page => page.getByLabel('Hex code');

/** Returns the page point at which `getPoint` puts a thumb for `hsv`. */
async function locateThumb(page, getPoint, hsv) {
  const box = await page.getByTestId('wheel').boundingBox();
  const {x, y} = getPoint(hsv, createWheelLayout(box.width));
  return {x: box.x + x, y: box.y + y};
}

test.beforeEach(async ({page}) => {
  await page.goto(getPreviewUrl());
  await getButton(page, 'Pick Color').tap();
  await page.getByTestId('wheel').waitFor();
});

test('shops #1a2b3c with every product within ΔE 12', async ({page}) => {
  const responsePromise = page.waitForResponse(/\/products\?/);

  await getHexField(page).fill('#1a2b3c');
  await getButton(page, 'Shop this color').tap();

  const {sections} = await (await responsePromise).json();
  const [{products}] = sections;
  expect(sections).toHaveLength(1);
  expect(products).toHaveLength(24);
  expect(products.filter(product => product.deltaE > 12)).toEqual([]);
  await expect(getHeading(page, '#1A2B3C')).toBeVisible();
  await expect(getProducts(page).first()).toContainText(products[0].title);
});

test('follows a finger around the hue ring', async ({page}) => {
  const start = await locateThumb(page, getRingPoint, {hue: 0});
  const end = await locateThumb(page, getRingPoint, {hue: 180});

  const touch = await startTouch(page, start);
  await expect(getHexField(page)).toHaveValue('#CC3333');
  await touch.moveBy({y: end.y - start.y});

  await expect(getHexField(page)).toHaveValue('#33CCCC');
  await touch.release();
});

test('clamps a drag to the square and keeps the hue', async ({page}) => {
  const start = await locateThumb(page, getSquarePoint, {
    saturation: 50,
    brightness: 50,
  });

  await performDrag(page, start, {x: 150, y: -150});

  await expect(getHexField(page)).toHaveValue('#0055FF');
});

test('drags brightness to black on its slider', async ({page}) => {
  const start = await getCenter(page.getByRole('slider', {name: 'Brightness'}));

  await performDrag(page, start, {x: -200});

  await expect(getHexField(page)).toHaveValue('#000000');
});
