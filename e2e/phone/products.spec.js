import {
  getButton,
  getProducts,
  openProductSheet,
  openResults,
  waitUntilStable,
} from './support/shop.js';
import {performDrag, getCenter} from './support/touch.js';
import {expect, test} from '../support/fixtures.js';

async function openFirstProduct(page) {
  const response = page.waitForResponse(/\/products\?/);
  await openResults(page, '3366CC');
  return (await (await response).json()).sections[0].products[0];
}

const getStoreHeading = page =>
  page.frameLocator('iframe').getByRole('heading', {level: 1});

test('opens the listing in the in-app browser', async ({page}) => {
  const product = await openFirstProduct(page);

  await getProducts(page).first().tap();

  await expect(getStoreHeading(page)).toContainText(product.title);
});

test('shares the product URL after a long-press', async ({page}) => {
  const product = await openFirstProduct(page);
  await openProductSheet(page);

  await getButton(page, 'Share link').tap();

  await expect(page.getByLabel('System share sheet')).toContainText(
    product.productUrl,
  );
});

test('previews the listing after a long-press', async ({page}) => {
  const product = await openFirstProduct(page);
  await openProductSheet(page);

  await getButton(page, 'Preview').tap();

  await expect(getStoreHeading(page)).toContainText(product.title);
});

test('closes the preview when its header is dragged down', async ({page}) => {
  const product = await openFirstProduct(page);
  await openProductSheet(page);
  await getButton(page, 'Preview').tap();
  await waitUntilStable(getButton(page, 'Close'));
  const title = page.getByRole('heading', {name: product.title});

  await performDrag(page, await getCenter(title), {y: 550});

  await expect(page.locator('iframe')).toHaveCount(0);
});

test('offers the system browser when the listing fails', async ({page}) => {
  const product = await openFirstProduct(page);
  await page.route(product.productUrl, route => route.abort());
  await openProductSheet(page);

  await getButton(page, 'Preview').tap();

  await expect(getButton(page, 'Open in browser')).toBeVisible();
});
