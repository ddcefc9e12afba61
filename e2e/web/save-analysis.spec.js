import {MAX_PROFILE_COUNT} from '@huelark/core/profiles/thunks';

import {choosePhoto, getButton, getLink} from './support/site.js';
import {storeMaxProfiles} from './support/storeMaxProfiles.js';
import {readAstronautPhoto} from '../phone/support/photos.js';
import {expect, test} from '../support/fixtures.js';

async function analyzePhoto(page) {
  await page.goto('/analyze');
  await page.getByLabel('Name (optional)').fill('Mom');
  await choosePhoto(page, readAstronautPhoto());
  await page.getByText('Your palette').waitFor();
}

test.describe('an unsaved result', () => {
  test.beforeEach(({page}) => analyzePhoto(page));

  test('titles its search', async ({page}) => {
    await getButton(page, 'Shop these colors').click();

    await expect(
      page.getByRole('heading', {name: 'Mom’s colors'}),
    ).toBeVisible();
  });

  test('can be saved from Results', async ({page}) => {
    await getButton(page, 'Shop these colors').click();

    await getButton(page, 'Save palette').click();

    await getLink(page, 'Profiles').click();
    await expect(getButton(page, 'Shop Mom')).toBeVisible();
  });

  test('gives way to a new analysis once saved from Results', async ({
    page,
  }) => {
    await getButton(page, 'Shop these colors').click();
    await getButton(page, 'Save palette').click();

    await getLink(page, 'Find my colors').click();

    await expect(page.getByLabel('Name (optional)')).toBeEmpty();
  });

  test('can be saved before another photo', async ({page}) => {
    await getButton(page, 'Try another photo').click();

    await getButton(page, 'Save to Profiles').click();

    await getLink(page, 'Profiles').click();
    await expect(getButton(page, 'Shop Mom')).toBeVisible();
  });

  test('can be discarded for another photo', async ({page}) => {
    await getButton(page, 'Try another photo').click();

    await getButton(page, 'Discard').click();

    await expect(getButton(page, 'Choose photo')).toBeVisible();
  });
});

test.describe('at the profile limit', () => {
  test.beforeEach(async ({page}) => {
    await storeMaxProfiles(page);
    await analyzePhoto(page);
  });

  test('drops no profile when the dialog is closed', async ({page}) => {
    await getButton(page, 'Save').click();

    await getButton(page, 'Close').click();

    await getLink(page, 'Profiles').click();
    await expect(page.getByRole('button', {name: /^Shop Friend/})).toHaveCount(
      MAX_PROFILE_COUNT,
    );
  });

  test('replaces the chosen profile', async ({page}) => {
    await getButton(page, 'Save').click();

    await getButton(page, 'Replace Friend 7').click();

    await getLink(page, 'Profiles').click();
    await expect(getButton(page, 'Shop Mom')).toBeVisible();
    await expect(getButton(page, 'Shop Friend 7')).toBeHidden();
  });

  test('restores the replaced profile on Undo', async ({page}) => {
    await getButton(page, 'Save').click();
    await getButton(page, 'Replace Friend 7').click();

    await getButton(page, 'Undo').click();

    await getLink(page, 'Profiles').click();
    await expect(getButton(page, 'Shop Friend 7')).toBeVisible();
    await expect(getButton(page, 'Shop Mom')).toBeHidden();
  });

  test('replaces a profile from Results', async ({page}) => {
    await getButton(page, 'Shop these colors').click();
    await getButton(page, 'Save palette').click();

    await getButton(page, 'Replace Friend 7').click();

    await getLink(page, 'Profiles').click();
    await expect(getButton(page, 'Shop Mom')).toBeVisible();
  });
});
