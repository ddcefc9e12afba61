import {getButton, getProducts, openResults} from './support/site.js';
import {expect, test} from '../support/fixtures.js';

test.beforeEach(async ({page, context}) => {
  await openResults(page, '3366CC');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await context.setOffline(true);
});

test('shows the cached results after a reload', async ({page}) => {
  await page.reload();

  await expect(page.getByText('Showing saved results')).toBeVisible();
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

test('returns to the cached results from a chip that cannot load', async ({
  page,
}) => {
  await getButton(page, 'Shoes').click();
  await page.getByText('We couldn’t load products').waitFor();

  await getButton(page, 'All').click();

  await expect(getProducts(page).first()).toBeVisible();
});

test('offers the last search on the start page', async ({page}) => {
  await page.goto('/');

  await page.getByRole('link', {name: 'Continue with Cobalt blue'}).click();

  await expect(getProducts(page).first()).toBeVisible();
});

test('keeps the content security policy on the cached page', async ({page}) => {
  const response = await page.reload();

  expect(response.headers()['content-security-policy']).toContain(
    "default-src 'self'",
  );
});
