import {
  getButton,
  getHeading,
  getList,
  getProducts,
  getScrollTop,
  openResults,
  sendLink,
  setScrollTop,
  swipeHistory,
} from './support/shop.js';
import {performDrag, getCenter, startTouch} from './support/touch.js';
import {expect, test} from '../support/fixtures.js';

const getListX = async page => (await getList(page).boundingBox())?.x;

async function expectSearch(page, colorHex) {
  await expect(getHeading(page, colorHex)).toBeVisible();
  await expect.poll(() => getListX(page)).toBe(0);
}

async function findProductAt(page, point) {
  const label = await page.waitForFunction(
    ({x, y}) =>
      document.elementFromPoint(x, y).closest('[role="link"]')?.ariaLabel,
    point,
  );
  return page.getByRole('link', {name: await label.jsonValue()}).first();
}

test.beforeEach(async ({page}) => {
  await openResults(page, '3366CC');
  await sendLink(page, 'CC9933');
  await expectSearch(page, '#CC9933');
});

test('steps back on a right swipe and forward on a left swipe', async ({
  page,
}) => {
  await swipeHistory(page, 'right');
  await expectSearch(page, '#3366CC');

  await swipeHistory(page, 'left');
  await expectSearch(page, '#CC9933');
});

test('follows the finger', async ({page}) => {
  const touch = await startTouch(page, {x: 60, y: 450});

  await touch.moveBy({x: 180});

  await expect.poll(() => getListX(page)).toBeGreaterThan(130);
});

test('resists past the newest search, then bounces back', async ({page}) => {
  const touch = await startTouch(page, {x: 330, y: 450});
  await touch.moveBy({x: -240});
  await expect.poll(() => getListX(page)).toBeLessThan(-20);
  expect(await getListX(page)).toBeGreaterThan(-80);

  await touch.release();

  await expectSearch(page, '#CC9933');
});

test('leaves a diagonal drag to the vertical scroll', async ({page}) => {
  await performDrag(page, {x: 100, y: 650}, {x: 120, y: -300});

  await expect.poll(() => getScrollTop(page)).toBeGreaterThan(150);
  await expect(getButton(page, 'Next search')).toBeDisabled();
});

test('leaves a drag on the chips to the chip row', async ({page}) => {
  await getButton(page, 'Previous search').tap();
  await expectSearch(page, '#3366CC');
  const {y} = await getCenter(getButton(page, 'All'));

  await performDrag(page, {x: 340, y}, {x: -260});

  await expect(getButton(page, 'All')).not.toBeInViewport();
  await expectSearch(page, '#3366CC');
});

test('restores the scroll position of an earlier search', async ({page}) => {
  await expect(getProducts(page).first()).toBeVisible();
  await setScrollTop(page, 900);
  const product = await findProductAt(page, {x: 100, y: 400});
  const {y: expectedY} = await product.boundingBox();
  await swipeHistory(page, 'right');
  await expectSearch(page, '#3366CC');

  await swipeHistory(page, 'left');

  await expect
    .poll(async () => (await product.boundingBox())?.y)
    .toBeCloseTo(expectedY, -1);
});

test.describe('with reduced motion', () => {
  test.use({contextOptions: {reducedMotion: 'reduce'}});

  test('steps back on a right swipe', async ({page}) => {
    await swipeHistory(page, 'right');

    await expectSearch(page, '#3366CC');
  });
});
