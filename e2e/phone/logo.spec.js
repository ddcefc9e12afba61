import {createProfile} from '@huelark/core/testing/factories';

import {getButton, getHeading, openResults, sendLink} from './support/shop.js';
import {storeProfiles} from './support/storeProfiles.js';
import {performDrag} from './support/touch.js';
import {expect, getPreviewUrl, test} from '../support/fixtures.js';

const ROW_COUNT = 12;

async function scrollOutOfViewport(page, locator) {
  await expect(locator).toBeInViewport();
  await performDrag(page, {x: 200, y: 650}, {y: -350});
  await expect(locator).not.toBeInViewport();
}

// A tap during a fling only stops the fling, so the tap is repeated.
function expectLogoToReveal(page, locator) {
  return expect(async () => {
    await getButton(page, 'Huelark, scroll to top').tap();
    await expect(locator).toBeInViewport({timeout: 2000});
  }).toPass();
}

async function openTab(page, name) {
  await page.getByRole('tab', {name}).tap();
  return getHeading(page, name);
}

test('scrolls Results to the top', async ({page}) => {
  await openResults(page, '3366CC');
  const firstChip = getButton(page, 'Shopping for: Everyone');
  await scrollOutOfViewport(page, firstChip);

  await expectLogoToReveal(page, firstChip);
});

test('scrolls Profiles to the top', async ({page}) => {
  await storeProfiles(
    page,
    Array.from({length: ROW_COUNT}, (_, index) =>
      createProfile({id: `${index}`}),
    ),
  );
  await page.goto(getPreviewUrl());
  const title = await openTab(page, 'Profiles');
  await scrollOutOfViewport(page, title);

  await expectLogoToReveal(page, title);
});

test('scrolls History to the top', async ({page}) => {
  await openResults(page, '3366CC');
  for (let index = 0; index < ROW_COUNT; index += 1) {
    const color = `3366${10 + index}`;
    await sendLink(page, color);
    await expect(getHeading(page, `#${color}`)).toBeVisible();
  }
  const title = await openTab(page, 'History');
  await scrollOutOfViewport(page, title);

  await expectLogoToReveal(page, title);
});

test('scrolls Settings to the top', async ({page}) => {
  await page.goto(getPreviewUrl());
  const title = await openTab(page, 'Settings');
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await scrollOutOfViewport(page, title);

  await expectLogoToReveal(page, title);
});
