import {createProfile} from '@huelark/core/testing/factories';

import {
  choosePhoto,
  createSplitImage,
  getButton,
  getLink,
  getProducts,
  openResults,
  routeApiToStub,
} from './site.js';
import {storeMaxProfiles} from './storeMaxProfiles.js';
import {readAstronautPhoto} from '../../phone/support/photos.js';
import {storeProfiles} from '../../phone/support/storeProfiles.js';
import {expect} from '../../support/fixtures.js';

const PALETTE_LINK =
  'B04E22-C4882A-75762E-1F5F56-9A3A2C-BC8F58-5E4438-CC6C4C-27522D-1D5A6E-F3E7C9-6A2F55';
const PROFILES = [
  createProfile(),
  createProfile({
    id: 'long',
    label: 'My aunt who only ever wears cool colors',
    subSeason: 'cool_summer',
    palette: [
      '#7F9FBF',
      '#D2B0DE',
      '#C88E96',
      '#93C4BD',
      '#5F6F9E',
      '#F6CCE4',
      '#988BB0',
      '#B3CFE3',
      '#BA567A',
      '#6E9E8E',
      '#96989B',
      '#FFFFFF',
    ],
  }),
];

const expectText = (page, text) =>
  expect(page.getByText(text).first()).toBeVisible();

const visitPath =
  (path, text) =>
  async ({page}) => {
    await page.goto(path);
    await expectText(page, text);
  };

const visitInStubMode =
  (mode, visitState) =>
  async ({page, stub}) => {
    await stub.setMode(mode);
    await routeApiToStub(page, stub);
    await visitState({page});
  };

const analyzePhoto =
  text =>
  async ({page}) => {
    await page.goto('/analyze');
    await choosePhoto(page, readAstronautPhoto());
    await expectText(page, text);
  };

async function openProfiles({page}) {
  await storeProfiles(page, PROFILES);
  await page.goto('/profiles');
  await expect(getButton(page, 'Shop Me')).toBeVisible();
}

async function openHistory({page}) {
  // Midnight between a search and the visit would turn "Today" into "Yesterday".
  await page.clock.setSystemTime(new Date(2027, 0, 11, 12));
  for (const colors of ['FFFFFF', PALETTE_LINK, '3366CC']) {
    await openResults(page, colors);
  }
  await getLink(page, 'History').click();
  await expectText(page, 'Today');
}

async function openPhotoTab({page}) {
  await page.goto('/pick');
  await page.getByRole('radio', {name: 'Photo'}).check();
}

/** Every state of the web version, for the screenshots and the accessibility checks. */
export const WEB_STATES = {
  start: visitPath('/', 'Start with a color'),
  async 'start-returning'({page}) {
    await openResults(page, PALETTE_LINK);
    await visitPath('/', 'Continue with')({page});
  },
  results: ({page}) => openResults(page, '3366CC'),
  'results-white': ({page}) => openResults(page, 'FFFFFF'),
  'results-palette': ({page}) => openResults(page, PALETTE_LINK),
  'results-loading': visitInStubMode('timeout', async ({page}) => {
    await page.goto('/c/3366CC');
    await expect(page.getByLabel('Loading products')).toBeVisible();
  }),
  'results-empty': visitInStubMode(
    'empty',
    visitPath('/c/3366CC', 'No products close to this color'),
  ),
  'results-error': visitInStubMode(
    'error',
    visitPath('/c/3366CC', 'We couldn’t load products'),
  ),
  async 'results-failed-page'({page}) {
    await page.context().route(/products.*page=2/, route => route.abort());
    await openResults(page, '3366CC');
    await getProducts(page).last().scrollIntoViewIfNeeded();
    await page.getByText('We couldn’t load more').scrollIntoViewIfNeeded();
  },
  async 'results-offline'({page}) {
    await openResults(page, 'B04E22');
    await page.context().setOffline(true);
    await expectText(page, 'Showing saved results');
  },
  async 'results-broken-images'({page}) {
    await page.context().route('**/images/**', route => route.abort());
    await openResults(page, '22F52A');
    await expect(getProducts(page).first().locator('img')).toHaveCount(0);
  },
  'invalid-link': visitPath('/c/12345', 'That color link isn’t valid'),
  'pick-wheel': visitPath('/pick', 'Cobalt blue'),
  async 'pick-invalid'({page}) {
    await page.goto('/pick');
    await page.getByLabel('Hex code').fill('#12345');
  },
  'pick-photo-empty': openPhotoTab,
  async 'pick-photo'({page}) {
    await openPhotoTab({page});
    await choosePhoto(page, await createSplitImage(800, 600).png().toBuffer());
    await page.getByRole('application').click();
  },
  analyze: visitPath('/analyze', 'Find your colors'),
  async 'analyze-camera'({page}) {
    await page.context().grantPermissions(['camera']);
    await page.goto('/analyze');
    await getButton(page, 'Take selfie').click();
    await expect(getButton(page, 'Capture')).toBeEnabled();
  },
  'analyze-progress': visitInStubMode('timeout', analyzePhoto('Cancel')),
  'analyze-no-face': visitInStubMode(
    'no_face',
    analyzePhoto('Use a photo with one clear face.'),
  ),
  'analyze-result': analyzePhoto('Your palette'),
  async 'analyze-adjust'({page}) {
    await analyzePhoto('Your palette')({page});
    await getButton(page, 'Adjust').click();
  },
  async 'analyze-unsaved'({page}) {
    await analyzePhoto('Your palette')({page});
    await getButton(page, 'Try another photo').click();
  },
  async 'analyze-replace'({page}) {
    await storeMaxProfiles(page);
    await analyzePhoto('Your palette')({page});
    await getButton(page, 'Save').click();
  },
  async 'results-unsaved'({page}) {
    await analyzePhoto('Your palette')({page});
    await getButton(page, 'Shop these colors').click();
    await expect(getProducts(page).first()).toBeVisible();
  },
  'profiles-empty': visitPath('/profiles', 'No saved palettes yet'),
  profiles: openProfiles,
  async 'profiles-deleted'({page}) {
    await openProfiles({page});
    await getButton(page, 'Delete Me').click();
  },
  'history-empty': visitPath('/history', 'No searches yet'),
  history: openHistory,
  async 'history-clear'({page}) {
    await openHistory({page});
    await getButton(page, 'Clear all').click();
  },
  settings: visitPath('/settings', 'Northgate'),
  'settings-error': visitInStubMode(
    'error',
    visitPath('/settings', 'We couldn’t load stores and categories'),
  ),
};
