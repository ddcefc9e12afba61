import {emulateSafeArea, scaleText} from '../phone/support/device.js';
import {
  getButton,
  getHeading,
  sendLink,
  waitUntilStable,
} from '../phone/support/shop.js';
import {expect, getPreviewUrl, test} from '../support/fixtures.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const SEARCHES_BY_DAY = [
  ['000000', '7B4FB8-C2408A-3366CC'],
  ['FFFFFF', 'B04E22-C4882A-75762E-1F5F56-9A3A2C-BC8F58-5E4438-CC6C4C'],
  ['E8627C', '2F6B62', '3366CC'],
];

test.beforeEach(async ({page}) => {
  await emulateSafeArea(page);
  await page.goto(getPreviewUrl());
  await expect(getButton(page, 'Surprise me')).toBeVisible();
});

test('empty', async ({page, saveScreenshot}) => {
  await page.getByRole('tab', {name: 'History'}).tap();
  await expect(page.getByText('No searches yet')).toBeVisible();
  await saveScreenshot('history-empty');
});

test('searches', async ({page, saveScreenshot}) => {
  for (const [dayIndex, searches] of SEARCHES_BY_DAY.entries()) {
    await page.clock.setSystemTime(Date.now() + dayIndex * DAY_MS);
    for (const colors of searches) {
      await sendLink(page, colors);
      await expect(getHeading(page, `#${colors.slice(0, 6)}`)).toBeVisible();
    }
  }
  await page.getByRole('tab', {name: 'History'}).tap();
  await expect(page.getByText('Yesterday')).toBeVisible();
  await saveScreenshot('history');

  await scaleText(page, 1.3);
  await getButton(page, 'Clear all').tap();
  await waitUntilStable(getButton(page, 'Cancel'));
  await saveScreenshot('history-clear-large-text');
});
