import {emulateSafeArea} from '../phone/support/device.js';
import {
  getButton,
  getProducts,
  openProductSheet,
  openResults,
  waitUntilStable,
} from '../phone/support/shop.js';
import {expect, test} from '../support/fixtures.js';
import {STORES_URL} from '../support/urls.js';

async function waitForListing(page) {
  await expect(page.getByLabel('Loading page')).toBeHidden();
  await waitUntilStable(getButton(page, 'Close'));
  // Lazy images on the hidden Results screen would otherwise never finish loading.
  await page
    .locator('img')
    .evaluateAll(images =>
      images.forEach(image => image.setAttribute('loading', 'eager')),
    );
}

test.beforeEach(async ({page}) => {
  await emulateSafeArea(page);
  await openResults(page, 'B5532A');
});

test('in-app browser', async ({page, saveScreenshot}) => {
  await getProducts(page).first().tap();
  await expect(page.locator('iframe')).toBeVisible();
  await waitForListing(page);
  await saveScreenshot('browser');
});

test('preview', async ({page, saveScreenshot}) => {
  await openProductSheet(page);
  await getButton(page, 'Preview').tap();
  await expect(page.locator('iframe')).toBeVisible();
  await waitForListing(page);
  await saveScreenshot('preview');
});

test('broken link', async ({page, saveScreenshot}) => {
  await openProductSheet(page);
  await page.route(`${STORES_URL}/**`, route => route.abort());
  await getButton(page, 'Preview').tap();
  await waitUntilStable(getButton(page, 'Open in browser'));
  await saveScreenshot('preview-error');
});
