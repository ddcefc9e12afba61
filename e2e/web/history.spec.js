import {
  getButton,
  getLink,
  getProducts,
  getSection,
  openResults,
  shopHex,
} from './support/site.js';
import {expect, test} from '../support/fixtures.js';

const getEntries = page => page.getByRole('main').getByRole('listitem');

test.beforeEach(async ({page}) => {
  await openResults(page, '3366CC');
});

async function shopComplement(page) {
  await getLink(page, 'Shop Mustard').press('Enter');
  await expect(getSection(page, '#CC9933')).toBeVisible();
}

test('shows the previous search on Back', async ({page}) => {
  await shopComplement(page);

  await page.goBack();

  await expect(getSection(page, '#3366CC')).toBeVisible();
});

test('adds no entry on Back, Forward or reload', async ({page}) => {
  await shopComplement(page);

  await page.goBack();
  await page.goForward();
  await page.reload();

  await getLink(page, 'History').click();
  await expect(getEntries(page)).toHaveText([/Mustard/, /Cobalt blue/]);
});

test('restores the scroll position on Back', async ({page}) => {
  const product = getProducts(page).nth(20);
  await product.scrollIntoViewIfNeeded();
  await getButton(page, 'Random color').click();
  await expect(getSection(page, '#3366CC')).toBeHidden();

  await page.goBack();

  await expect(getSection(page, '#3366CC')).toBeVisible();
  await expect(product).toBeInViewport();
});

test('reopens a search from History', async ({page}) => {
  await shopHex(page, '#CC9933');
  await getLink(page, 'History').click();

  await page.getByRole('link', {name: 'Cobalt blue'}).click();

  await expect(getSection(page, '#3366CC')).toBeVisible();
});

test('clears the history after a confirmation', async ({page}) => {
  await getLink(page, 'History').click();

  await getButton(page, 'Clear all').click();
  await getButton(page, 'Clear history').click();

  await expect(page.getByText('No searches yet')).toBeVisible();
});

test('keeps the focus in the page after clearing the history', async ({
  page,
}) => {
  await getLink(page, 'History').click();
  await getButton(page, 'Clear all').press('Enter');

  await getButton(page, 'Clear history').press('Enter');

  await expect(page.locator('main:focus-within')).toBeVisible();
});
