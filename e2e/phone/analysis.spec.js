import {formatSeason} from '@huelark/core/analysis/text';
import sharp from 'sharp';

import {choosePhoto, readAstronautPhoto} from './support/photos.js';
import {
  getButton,
  getHeading,
  getProducts,
  waitUntilStable,
} from './support/shop.js';
import {expect, getPreviewUrl, test} from '../support/fixtures.js';

const portrait = readAstronautPhoto();

async function analyzePhoto(page, photo) {
  const responsePromise = page.waitForResponse(/\/analysis$/);
  await choosePhoto(page, photo);
  return (await responsePromise).json();
}

test.beforeEach(async ({page}) => {
  await page.goto(getPreviewUrl());
  await getButton(page, 'Analyze').tap();
});

test('takes a real portrait to a search for its palette', async ({page}) => {
  const {palette, subSeason} = await analyzePhoto(page, portrait);
  await expect(getHeading(page, formatSeason(subSeason))).toBeVisible();
  const responsePromise = page.waitForResponse(/\/products\?/);

  await getButton(page, 'Shop these colors').tap();

  const {sections} = await (await responsePromise).json();
  expect(sections.map(section => section.colorHex)).toEqual(palette);
  await expect(getHeading(page, palette[0])).toBeVisible();
  await expect(getProducts(page).first()).toBeVisible();
});

test('recomputes the palette for a chosen season', async ({page}) => {
  const {season} = await analyzePhoto(page, portrait);
  const seasonName = season === 'winter' ? 'Spring' : 'Winter';

  await getButton(page, 'Adjust').tap();
  await waitUntilStable(page.getByRole('tab', {name: 'Season'}));
  await page.getByRole('tab', {name: 'Season'}).tap();
  await page.getByRole('radio', {name: seasonName}).tap();
  await getButton(page, 'Done').tap();

  await expect(getHeading(page, seasonName)).toBeVisible();
});

test('keeps a saved profile after a restart', async ({page}) => {
  await page.getByLabel('Name (optional)').fill('Eileen');
  await analyzePhoto(page, portrait);
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Saved')).toBeVisible();

  await page.reload();
  await page.getByRole('tab', {name: 'Profiles'}).tap();

  await expect(page.getByText('Eileen')).toBeVisible();
});

test('saves a shopped palette from Results', async ({page}) => {
  await page.getByRole('radio', {name: 'A friend'}).tap();
  await page.getByLabel('Name (optional)').fill('Eileen');
  await analyzePhoto(page, portrait);
  await getButton(page, 'Shop these colors').tap();

  await getButton(page, 'Save palette').tap();

  await page.getByRole('tab', {name: 'Profiles'}).tap();
  await expect(page.getByRole('button', {name: /^Eileen,/})).toBeVisible();
});

test('closes an unsaved result after Discard', async ({page}) => {
  await analyzePhoto(page, portrait);
  await expect(getButton(page, 'Save')).toBeVisible();
  await getButton(page, 'Close').tap();
  await waitUntilStable(getButton(page, 'Discard'));

  await getButton(page, 'Discard').tap();

  await expect(page.getByText('Start with a color')).toBeVisible();
});

test('asks for one clear face when the photo has none', async ({page}) => {
  const facelessCrop = sharp(portrait).extract({
    left: 0,
    top: 0,
    width: 120,
    height: 512,
  });

  await analyzePhoto(page, await facelessCrop.toBuffer());

  await expect(
    page.getByText('Use a photo with one clear face.'),
  ).toBeVisible();
});
