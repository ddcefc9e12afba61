import {
  getButton,
  getHeading,
  getList,
  getProducts,
  launchSearch,
  openResults,
  setScrollTop,
} from './support/shop.js';
import {expect, getPreviewUrl, test} from '../support/fixtures.js';

const PALETTE = '3366CC-CC9933-1A2B3C';

const waitForProducts = (page, query) =>
  page.waitForResponse(response => response.url().includes(query));

test('shops a random color from the start screen', async ({page}) => {
  await page.goto(getPreviewUrl());

  await getButton(page, 'Surprise me').tap();

  await expect(page.getByRole('heading', {name: /#[0-9A-F]{6}/})).toBeVisible();
});

test('loads the next page before the end is on screen', async ({page}) => {
  await openResults(page, '3366CC');
  const secondPage = waitForProducts(page, 'page=2');

  // Leaves one and a half screens below the viewport.
  await getList(page).evaluate(list => {
    list.scrollTop = list.scrollHeight - 2.5 * list.clientHeight;
  });

  expect((await secondPage).ok()).toBe(true);
});

test('shows the products of the next page', async ({page}) => {
  await openResults(page, '3366CC');
  const secondPage = waitForProducts(page, 'page=2');

  await setScrollTop(page, 100_000);

  const [product] = (await (await secondPage).json()).sections[0].products;
  await expect(
    getProducts(page).filter({hasText: product.title}),
  ).not.toHaveCount(0);
});

test('jumps to the section of a color dot', async ({page}) => {
  await openResults(page, PALETTE);
  const lastDot = page.getByRole('tab', {name: /^Jump to/}).last();

  await lastDot.tap();

  await expect(getHeading(page, '#1A2B3C')).toBeInViewport();
  await expect(lastDot).toHaveAttribute('aria-selected', 'true');
});

test('pages one color of a palette', async ({page}) => {
  await openResults(page, PALETTE);
  await page
    .getByRole('tab', {name: /^Jump to/})
    .nth(1)
    .tap();
  await expect(getHeading(page, '#CC9933')).toBeInViewport();
  const secondPage = waitForProducts(page, 'colors=3366CC&page=2');

  await getButton(page, 'More in this color').tap();

  expect((await secondPage).ok()).toBe(true);
  await expect(getHeading(page, '#CC9933')).not.toBeInViewport();
});

test('narrows the products to a category', async ({page}) => {
  await openResults(page, '3366CC');
  const response = waitForProducts(page, 'categories=clothing');

  await getButton(page, 'Clothing').tap();

  const [product] = (await (await response).json()).sections[0].products;
  expect(product.category).toBe('clothing');
  await expect(getList(page).getByText(product.title).first()).toBeInViewport();
});

test('shops a complement from the Harmonies sheet', async ({page}) => {
  await openResults(page, '3366CC');
  await getButton(page, 'Harmonies').tap();

  await page.getByRole('button', {name: '#CC9933'}).tap();

  await expect(getHeading(page, '#CC9933')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test.describe('with reduced motion', () => {
  test.use({contextOptions: {reducedMotion: 'reduce'}});

  test('shows static skeletons', async ({page, stub}) => {
    await stub.setMode('timeout');

    await launchSearch(page, '3366CC', stub.url);

    await expect(page.getByLabel('Loading products')).toHaveCSS('opacity', '1');
  });

  test('opens and closes a sheet', async ({page}) => {
    await openResults(page, '3366CC');

    await getButton(page, 'Harmonies').tap();
    await expect(page.getByText('Opposite colors')).toBeInViewport();

    await getButton(page, 'Close').tap();
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});
