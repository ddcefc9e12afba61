import {
  getButton,
  getLink,
  getProducts,
  openResults,
  reloadAndDismissDialog,
} from './support/site.js';
import {expect, test} from '../support/fixtures.js';

test('leaves a disabled store out of the results', async ({page}) => {
  await openResults(page, '3366CC');
  const storeProducts = getProducts(page).filter({hasText: 'Daybreak Supply'});
  await storeProducts.first().waitFor();
  await getLink(page, 'Settings').click();

  await page.getByRole('switch', {name: 'Daybreak Supply'}).uncheck();

  await getLink(page, 'Shop').click();
  await expect(getProducts(page).first()).toBeVisible();
  await expect(storeProducts).toHaveCount(0);
});

test('sends feedback written offline when the network returns', async ({
  page,
  context,
}) => {
  await page.goto('/settings');
  await page.getByLabel('Your feedback').fill('More yarn, please');
  await context.setOffline(true);
  await getButton(page, 'Send feedback').click();
  await page.getByText('1 message saved').waitFor();

  await context.setOffline(false);

  await expect(page.getByText('Sent. Thank you!')).toBeVisible();
});

test('keeps typed feedback during a visit to another page', async ({page}) => {
  await page.goto('/settings');
  await page.getByLabel('Your feedback').fill('More yarn');
  await getLink(page, 'History').click();

  await getLink(page, 'Settings').click();

  await expect(page.getByLabel('Your feedback')).toHaveValue('More yarn');
});

test('asks before a reload discards typed feedback', async ({page}) => {
  await page.goto('/settings');
  await page.getByLabel('Your feedback').pressSequentially('More yarn');

  const dialogType = await reloadAndDismissDialog(page);

  expect(dialogType).toBe('beforeunload');
});
