import {getButton, getProducts, openResults} from './support/site.js';
import * as phone from '../phone/support/shop.js';
import {expect, test} from '../support/fixtures.js';
import {WEB_URL} from '../support/urls.js';

test('runs a link shared from the phone in a new browser context', async ({
  page,
  browser,
}) => {
  await phone.openResults(page, '3366CC-CC9933-1A2B3C');
  await getButton(page, 'Share this search').click();
  await getButton(page, 'Share link').click();
  const url = await page
    .getByLabel('System share sheet')
    .getByRole('paragraph')
    .textContent();
  const friendPage = await browser.newPage();

  await friendPage.goto(url);

  await expect(friendPage.getByRole('region')).toContainText([
    '#3366CC',
    '#CC9933',
    '#1A2B3C',
  ]);
  await expect(getProducts(friendPage).first()).toBeVisible();
  await friendPage.close();
});

test('shares through Web Share where the browser has it', async ({page}) => {
  await page.addInitScript(() => {
    navigator.share = async ({url}) => {
      window.sharedUrl = url;
    };
  });
  await openResults(page, '3366cc-cc9933');

  await getButton(page, 'Share these colors').click();

  expect(await page.evaluate(() => window.sharedUrl)).toBe(
    `${WEB_URL}/c/3366CC-CC9933`,
  );
});

test('copies the link without Web Share', async ({page, context}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => delete Navigator.prototype.share);
  await openResults(page, '3366CC');

  await getButton(page, 'Share these colors').click();

  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${WEB_URL}/c/3366CC`,
  );
});

test('serves a preview image for a link', async ({page, request}) => {
  await page.goto('/c/3366CC-CC9933');
  const imageUrl = await page
    .locator('meta[property="og:image"]')
    .getAttribute('content');

  const response = await request.get(imageUrl);

  expect(response.headers()['content-type']).toBe('image/png');
});

test('answers a link of 13 colors with a 404 page', async ({page}) => {
  const response = await page.goto(`/c/${Array(13).fill('3366CC').join('-')}`);

  expect(response.status()).toBe(404);
  await expect(
    page.getByRole('heading', {name: 'That color link isn’t valid'}),
  ).toBeVisible();
});
