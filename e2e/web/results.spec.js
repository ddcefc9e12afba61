import {
  getButton,
  getLink,
  getProducts,
  getSection,
  openResults,
  routeApiToStub,
  shopHex,
} from './support/site.js';
import {expect, test} from '../support/fixtures.js';
import {API_URL} from '../support/urls.js';

const waitForSearch = (page, queryText) =>
  page.waitForRequest(request => request.url().includes(queryText));

test('shops a typed color', async ({page}) => {
  await page.goto('/');

  await shopHex(page, '#1a2b3c');

  await expect(page).toHaveURL('/c/1A2B3C');
  await expect(getProducts(getSection(page, '#1A2B3C')).first()).toBeVisible();
});

test('shops a random color', async ({page}) => {
  await page.goto('/');

  await getButton(page, 'Surprise me').click();

  await expect(page).toHaveURL(/\/c\/[0-9A-F]{6}$/);
  await expect(getProducts(page).first()).toBeVisible();
});

test('opens a product in a new tab', async ({page}) => {
  await openResults(page, '3366CC');
  const product = getProducts(page).first();

  const [sellerPage] = await Promise.all([
    page.waitForEvent('popup'),
    product.click(),
  ]);

  await expect(sellerPage).toHaveURL(await product.getAttribute('href'));
});

test('loads the next page on scroll', async ({page}) => {
  await openResults(page, '3366CC');

  await getProducts(page).nth(23).scrollIntoViewIfNeeded();

  await expect(getProducts(page).nth(47)).toBeAttached();
});

test('pages one section of a palette on request', async ({page}) => {
  await openResults(page, '3366CC-CC9933-1A2B3C');
  const section = getSection(page, '#3366CC');

  await getButton(section, 'More in this color').click();

  await expect(getProducts(section)).toHaveCount(48);
});

test('jumps to a section from its dot', async ({page}) => {
  await openResults(page, '3366CC-CC9933-1A2B3C');

  await getButton(page, 'Mustard').click();

  await expect(
    page.getByRole('heading', {name: 'Mustard', exact: true}),
  ).toBeInViewport();
  await expect(getButton(page, 'Mustard')).toHaveAttribute(
    'aria-current',
    'true',
  );
});

test('scrolls to the top from the logo', async ({page}) => {
  await openResults(page, '3366CC');
  await getProducts(page).nth(20).scrollIntoViewIfNeeded();

  await getLink(page, 'huelark').click();

  await expect(page.getByText('#3366CC')).toBeInViewport();
});

test('shops a group of the scheme', async ({page}) => {
  await openResults(page, '3366CC');

  await page
    .getByRole('group', {name: 'Complements'})
    .getByText('Shop group')
    .press('Enter');

  await expect(page).toHaveURL('/c/CC9933-CC4D33-B3CC33');
});

test('shops a color from the Harmonies dialog', async ({page, isMobile}) => {
  test.skip(!isMobile, 'A desktop shows the harmonies beside the grid.');
  await openResults(page, '3366CC');
  await getButton(page, 'Harmonies').click();

  await getLink(page.getByRole('dialog'), 'Shop Mustard').click();

  await expect(getSection(page, '#CC9933')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('narrows the search with a category chip', async ({page, request}) => {
  const response = await request.get(
    `${API_URL}/products?colors=3366CC&categories=nail_polish`,
  );
  const [{products}] = (await response.json()).sections;
  await openResults(page, '3366CC');

  await getButton(page, 'Nail polish').click();

  await expect(getProducts(page)).toContainText(
    products.map(product => product.title),
  );
});

test('keeps the department after a reload', async ({page}) => {
  await openResults(page, '3366CC');
  await Promise.all([
    waitForSearch(page, 'department=men'),
    page.getByLabel('Shopping for').selectOption('Men'),
  ]);

  await page.reload();

  await expect(page.getByLabel('Shopping for')).toHaveValue('men');
});

test('explains a rate limit', async ({page, stub}) => {
  await stub.setMode('rate_limited');
  await routeApiToStub(page, stub);

  await page.goto('/c/3366CC');

  await expect(page.getByRole('alert')).toContainText('a lot of requests');
});

test('explains a rate-limited page', async ({page, stub}) => {
  await routeApiToStub(page, stub);
  await openResults(page, '3366CC-CC9933');
  await stub.setMode('rate_limited');
  const section = getSection(page, '#3366CC');

  await getButton(section, 'More in this color').click();

  await expect(section.getByText('a lot of requests')).toBeVisible();
});

test('widens a chip without products to all categories', async ({
  page,
  context,
}) => {
  await context.route(/products.*categories=shoes/, route =>
    route.fulfill({
      json: {sections: [{colorHex: '#3366CC', products: [], nextPage: null}]},
    }),
  );
  await openResults(page, '3366CC');
  await getButton(page, 'Shoes').click();

  await getButton(page, 'Search all categories').click();

  await expect(getProducts(page).first()).toBeVisible();
});

test('closes the Harmonies dialog when its own color is chosen', async ({
  page,
  isMobile,
}) => {
  test.skip(!isMobile, 'A desktop shows the harmonies beside the grid.');
  await openResults(page, '3366CC');
  await getButton(page, 'Harmonies').click();

  await getLink(page.getByRole('dialog'), 'Shop Cobalt blue').first().click();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('reloads a failed image when the network returns', async ({
  page,
  context,
}) => {
  await context.route('**/images/**', route => route.abort());
  await openResults(page, '3366CC');
  const image = getProducts(page).first().locator('img');
  await image.waitFor({state: 'detached'});
  await context.setOffline(true);
  await context.unrouteAll();

  await context.setOffline(false);

  await expect(image).toHaveJSProperty('complete', true);
});
