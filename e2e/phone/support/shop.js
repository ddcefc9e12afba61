import {performDrag, longPress} from './touch.js';
import {expect, getPreviewUrl} from '../../support/fixtures.js';

const SWIPE_DISTANCE = 200;

export const getButton = (page, name) =>
  page.getByRole('button', {name, exact: true});
export const getList = page => page.getByTestId('results-list');
export const getProducts = page => getList(page).getByRole('link');
export const getHeading = (page, colorHex) =>
  page.getByRole('heading', {name: colorHex});

/** Starts the app from the link to `colors`, such as `'3366CC-CC9933'`. */
export function launchSearch(page, colors, apiUrl) {
  return page.goto(getPreviewUrl({linkPath: `/c/${colors}`, apiUrl}));
}

/** Like `launchSearch`, then waits for products. */
export async function openResults(page, colors, apiUrl) {
  await launchSearch(page, colors, apiUrl);
  await expect(getProducts(page).first()).toBeVisible();
}

/** Delivers a link to the running app, and leaves the address bar without it. */
export function sendLink(page, colors) {
  return page.evaluate(linkPath => {
    history.replaceState(null, '', linkPath + location.search);
    dispatchEvent(new PopStateEvent('popstate'));
    history.replaceState(null, '', `/${location.search}`);
  }, `/c/${colors}`);
}

export const getScrollTop = page =>
  getList(page).evaluate(list => list.scrollTop);

export const setScrollTop = (page, scrollTop) =>
  getList(page).evaluate((list, value) => {
    list.scrollTop = value;
  }, scrollTop);

export function swipeHistory(page, direction) {
  const {width, height} = page.viewportSize();
  const x = direction === 'right' ? SWIPE_DISTANCE : -SWIPE_DISTANCE;
  return performDrag(page, {x: (width - x) / 2, y: height / 2}, {x});
}

/** Waits until `locator` is on screen and has stopped moving. */
export async function waitUntilStable(locator) {
  await expect(locator).toBeInViewport();
  let previousBox;
  await expect(async () => {
    const expectedBox = previousBox;
    previousBox = await locator.boundingBox();
    expect(previousBox).toEqual(expectedBox);
  }).toPass({intervals: [150]});
}

export async function openProductSheet(page) {
  const product = getProducts(page).first();
  await waitUntilStable(product);
  await longPress(product, getButton(page, 'Preview'));
  await waitUntilStable(getButton(page, 'Preview'));
}
