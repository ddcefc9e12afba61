import {randomUUID} from 'node:crypto';

import {getButton, getProducts, sendLink} from './support/shop.js';
import {getDatabaseUrl} from '../../dev/scripts/environment.js';
import {readServerProgram} from '../../dev/scripts/serverEnvironment.js';
import {expect, getPreviewUrl, test} from '../support/fixtures.js';
import {API_URL} from '../support/urls.js';

test.beforeEach(async ({page}) => {
  await page.goto(getPreviewUrl());
  await page.getByRole('tab', {name: 'Settings'}).tap();
});

test('stores feedback written offline once, when the network returns', async ({
  context,
  page,
}) => {
  const text = randomUUID();
  await context.setOffline(true);
  await page.getByLabel('Your feedback').fill(text);
  await getButton(page, 'Send feedback').tap();
  await expect(page.getByText(/^1 message saved/)).toBeVisible();

  await context.setOffline(false);

  await expect(page.getByText('Sent. Thank you!')).toBeVisible();
  const listing = await readServerProgram(['huelark', 'feedback', 'list'], {
    DATABASE_URL: getDatabaseUrl('huelark_e2e'),
  });
  expect(listing.match(new RegExp(text, 'g'))).toHaveLength(1);
});

test('excludes a disabled store from the results', async ({page, request}) => {
  const unfiltered = await request.get(`${API_URL}/products?colors=3366CC`);
  const {retailer} = (await unfiltered.json()).sections[0].products[0];

  await page.getByRole('checkbox', {name: retailer}).tap();
  await sendLink(page, '3366CC');

  await expect(getProducts(page).first()).toBeVisible();
  await expect(getProducts(page).filter({hasText: retailer})).toHaveCount(0);
});
