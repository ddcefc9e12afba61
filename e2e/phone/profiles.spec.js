import {createProfile} from '@huelark/core/testing/factories';

import {getButton} from './support/shop.js';
import {storeProfiles} from './support/storeProfiles.js';
import {performDrag, getCenter, startTouch} from './support/touch.js';
import {expect, getPreviewUrl, test} from '../support/fixtures.js';

const getCard = (page, label = 'Mom') =>
  page.getByRole('button', {name: `${label}, Deep Autumn`});

async function openProfiles(page, profiles = [createProfile({label: 'Mom'})]) {
  await storeProfiles(page, profiles);
  await page.goto(getPreviewUrl());
  await page.getByRole('tab', {name: 'Profiles'}).tap();
}

test('deletes a profile with a swipe', async ({page}) => {
  await openProfiles(page);

  await performDrag(page, await getCenter(getCard(page)), {x: -170});

  await expect(page.getByText('No saved palettes yet')).toBeVisible();
});

test('restores a swiped card to its position on Undo', async ({page}) => {
  await openProfiles(page);
  await performDrag(page, await getCenter(getCard(page)), {x: -170});

  await getButton(page, 'Undo').tap();

  await expect(getCard(page)).toBeInViewport({ratio: 1});
});

test('keeps a profile after a short swipe', async ({page}) => {
  await openProfiles(page);
  const center = await getCenter(getCard(page));
  const getCardX = async () => (await getCenter(getCard(page))).x;

  const touch = await startTouch(page, center);
  await touch.moveBy({x: -48});
  await expect.poll(getCardX).toBeLessThan(center.x);
  await touch.release();

  await expect.poll(getCardX).toBeCloseTo(center.x, 0);
});

test('renames a profile inline', async ({page}) => {
  await openProfiles(page);
  await getButton(page, 'Rename Mom').tap();

  await page.getByLabel('Palette name').fill('Mother');
  await getButton(page, 'Save name').tap();

  await expect(getCard(page, 'Mother')).toBeVisible();
  await expect(page.getByLabel('Palette name')).toBeHidden();
});
