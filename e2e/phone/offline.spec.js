import {
  getButton,
  getProducts,
  launchSearch,
  openResults,
  sendLink,
} from './support/shop.js';
import {expect, test} from '../support/fixtures.js';
import {API_URL} from '../support/urls.js';

const getBanner = page => page.getByRole('alert').filter({hasText: 'Offline'});

test('keeps the results under the Offline banner', async ({context, page}) => {
  await openResults(page, '3366CC');

  await context.setOffline(true);

  await expect(getBanner(page)).toBeVisible();
  await expect(getProducts(page).first()).toBeVisible();
});

test('shows cached results after a restart without the server', async ({
  page,
}) => {
  await openResults(page, '3366CC');
  await page.route(`${API_URL}/**`, route => route.abort());

  await page.reload();

  await expect(getBanner(page)).toBeVisible();
  await expect(getProducts(page).first()).toBeVisible();
});

test('loads a failed search when the network returns', async ({
  context,
  page,
}) => {
  await openResults(page, '3366CC');
  await context.setOffline(true);
  await sendLink(page, 'CC9933');
  await expect(getButton(page, 'Retry')).toBeVisible();

  await context.setOffline(false);

  await expect(getProducts(page).first()).toBeVisible();
  await expect(getBanner(page)).toBeHidden();
});

test('recovers from a server error without a tap', async ({page, stub}) => {
  await stub.setMode('error');
  await launchSearch(page, '3366CC', stub.url);
  await expect(getButton(page, 'Retry')).toBeVisible();

  await stub.setMode('normal');

  await expect(getProducts(page).first()).toBeVisible();
});
