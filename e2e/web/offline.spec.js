import {getButton, getProducts, openResults} from './support/site.js';
import {expect, test} from '../support/fixtures.js';

test.beforeEach(async ({page, context}) => {
  await openResults(page, '3366CC');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
});

test('shows the cached results after a reload', async ({page}) => {
  await page.reload();

  await expect(page.getByText('Offline.')).toBeVisible();
  await expect(getProducts(page)).toHaveCount(24);
});

test('disables Analyze', async ({page}) => {
  await expect(getButton(page, 'Find my colors')).toBeDisabled();
});

test('loads a failed search when the network returns', async ({
  page,
  context,
}) => {
  await getButton(page, 'Random color').click();
  await page.getByText('We couldn’t load products').waitFor();

  await context.setOffline(false);

  await expect(getProducts(page).first()).toBeVisible();
});
