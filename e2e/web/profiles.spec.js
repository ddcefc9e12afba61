import {createProfile} from '@huelark/core/testing/factories';

import {getButton} from './support/site.js';
import {storeProfiles} from '../phone/support/storeProfiles.js';
import {expect, test} from '../support/fixtures.js';

async function typeName(page, name, finalKey) {
  await getButton(page, 'Rename Me').click();
  await page.keyboard.type(name);
  await page.keyboard.press(finalKey);
}

test.beforeEach(async ({page}) => {
  await storeProfiles(page, [createProfile()]);
  await page.goto('/profiles');
});

test('shops a profile', async ({page}) => {
  await getButton(page, 'Shop Me').click();

  await expect(page.getByRole('region')).toHaveCount(12);
});

test('keeps a new name after a reload', async ({page}) => {
  await typeName(page, 'Summer me', 'Enter');

  await page.reload();

  await expect(getButton(page, 'Shop Summer me')).toBeVisible();
});

test('discards a new name on Escape', async ({page}) => {
  await typeName(page, 'Summer me', 'Escape');

  await expect(getButton(page, 'Rename Me')).toBeFocused();
});

test('undoes a deletion', async ({page}) => {
  await getButton(page, 'Delete Me').click();
  await page.getByText('No saved palettes yet').waitFor();

  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Shop Me')).toBeVisible();
});

test('shows a change made in another tab', async ({page, context}) => {
  const otherPage = await context.newPage();
  await otherPage.goto('/profiles');

  await typeName(otherPage, 'Summer me', 'Enter');

  await expect(getButton(page, 'Shop Summer me')).toBeVisible();
});

test('titles the results with the profile’s name', async ({page}) => {
  await getButton(page, 'Shop Me').click();

  await expect(page.getByRole('heading', {name: 'My colors'})).toBeInViewport({
    ratio: 1,
  });
});

test('reads the profiles again on return from the back/forward cache', async ({
  page,
}) => {
  await getButton(page, 'Shop Me').waitFor();

  // Playwright turns that cache off. A page's own write fires no storage event, like a missed one.
  await page.evaluate(() => {
    const key = 'huelark/state/profiles';
    localStorage.setItem(
      key,
      localStorage.getItem(key).replace('"Me"', '"Mom"'),
    );
    dispatchEvent(new PageTransitionEvent('pageshow', {persisted: true}));
  });

  await expect(getButton(page, 'Shop Mom')).toBeVisible();
});
