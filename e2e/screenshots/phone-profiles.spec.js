import {MAX_PROFILE_COUNT} from '@huelark/core/profiles/thunks';
import {createProfile} from '@huelark/core/testing/factories';

import {getPalette} from '../../dev/stub-api/analysis.js';
import {emulateSafeArea, scaleText} from '../phone/support/device.js';
import {choosePhoto, readAstronautPhoto} from '../phone/support/photos.js';
import {
  getButton,
  getProducts,
  waitUntilStable,
} from '../phone/support/shop.js';
import {storeProfiles} from '../phone/support/storeProfiles.js';
import {getCenter, startTouch} from '../phone/support/touch.js';
import {expect, getPreviewUrl, test} from '../support/fixtures.js';

const LONG_LABEL = 'My oldest friend from the choir in Leeds';

function createSeasonProfile(label, season, createdAt) {
  const result = getPalette({...createProfile(), season});
  return createProfile({...result, id: season, label, createdAt});
}

async function openProfiles(page, stub) {
  await emulateSafeArea(page);
  await page.goto(getPreviewUrl({apiUrl: stub.url}));
  await page.getByRole('tab', {name: 'Profiles'}).tap();
}

test('empty', async ({page, saveScreenshot, stub}) => {
  await openProfiles(page, stub);
  await expect(page.getByText('No saved palettes yet')).toBeVisible();
  await saveScreenshot('profiles-empty');
});

test('list', async ({page, saveScreenshot, stub}) => {
  await storeProfiles(page, [
    createSeasonProfile('Me', 'autumn', '2026-12-18T12:00:00Z'),
    createSeasonProfile('Mom', 'summer', '2026-11-02T12:00:00Z'),
    createSeasonProfile(LONG_LABEL, 'winter', '2026-09-27T12:00:00Z'),
  ]);
  await openProfiles(page, stub);
  await expect(page.getByText('Mom')).toBeVisible();
  await saveScreenshot('profiles-list');

  await page.getByRole('button', {name: 'Rename Mom'}).tap();
  await saveScreenshot('profiles-rename');
  await page.getByRole('button', {name: 'Save name'}).tap();

  const touch = await startTouch(
    page,
    await getCenter(page.getByRole('button', {name: /^Mom,/})),
  );
  await touch.moveBy({x: -140});
  await saveScreenshot('profiles-swipe');
  await touch.release();
  await waitUntilStable(page.getByRole('button', {name: 'Undo'}));
  await saveScreenshot('profiles-undo');

  await scaleText(page, 1.3);
  await saveScreenshot('profiles-large-text');
});

test('results of a profile', async ({page, saveScreenshot, stub}) => {
  await storeProfiles(page, [createProfile({label: LONG_LABEL})]);
  await openProfiles(page, stub);
  await page.getByText(LONG_LABEL).tap();
  await expect(getProducts(page).first()).toBeVisible();
  await saveScreenshot('results-profile');

  await scaleText(page, 1.3);
  await saveScreenshot('results-profile-large-text');
});

test('limit', async ({page, saveScreenshot, stub}) => {
  await storeProfiles(
    page,
    Array.from({length: MAX_PROFILE_COUNT}, (_, index) =>
      createProfile({id: `${index}`}),
    ),
  );
  await openProfiles(page, stub);
  await saveScreenshot('profiles-limit');

  await page.getByRole('button', {name: 'New analysis'}).tap();
  await choosePhoto(page, readAstronautPhoto());
  await getButton(page, 'Save').tap();
  await waitUntilStable(page.getByText('No room to save another'));
  await saveScreenshot('analyze-profile-limit');
});
