import {createProfile} from '@huelark/core/testing/factories';

import {getButton} from './support/shop.js';
import {storeProfiles} from './support/storeProfiles.js';
import {drag, getCenter, startTouch} from './support/touch.js';
import {expect, getPreviewUrl, test} from '../support/fixtures.js';

const getCard = (page, label = 'Mom') =>
  page.getByRole('button', {name: `${label}, Deep Autumn`});

test.beforeEach(async ({page}) => {
  await storeProfiles(page, [createProfile({label: 'Mom'})]);
  await page.goto(getPreviewUrl());
  await page.getByRole('tab', {name: 'Profiles'}).tap();
});

test('deletes a profile with a swipe and restores it with Undo', async ({
  page,
}) => {
  await drag(page, await getCenter(getCard(page)), {x: -170});
  await expect(page.getByText('No saved palettes yet')).toBeVisible();

  await getButton(page, 'Undo').tap();

  await expect(getCard(page)).toBeInViewport({ratio: 1});
});

test('keeps a profile after a short swipe', async ({page}) => {
  const center = await getCenter(getCard(page));
  const getCardX = async () => (await getCenter(getCard(page))).x;

  const touch = await startTouch(page, center);
  await touch.moveBy({x: -48});
  await expect.poll(getCardX).toBeLessThan(center.x);
  await touch.release();

  await expect.poll(getCardX).toBeCloseTo(center.x, 0);
});

test('renames a profile in place', async ({page}) => {
  await getButton(page, 'Rename Mom').tap();

  await page.getByLabel('Palette name').fill('Mother');
  await getButton(page, 'Save name').tap();

  await expect(getCard(page, 'Mother')).toBeVisible();
  await expect(page.getByLabel('Palette name')).toBeHidden();
});
