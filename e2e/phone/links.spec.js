import {
  getButton,
  getHeading,
  launchSearch,
  openProductSheet,
  openResults,
  sendLink,
} from './support/shop.js';
import {expect, test} from '../support/fixtures.js';
import {WEB_URL} from '../support/urls.js';

test('shares the link that it was launched from', async ({page}) => {
  await openResults(page, '3366cc-CC9933-1A2B3C');
  await getButton(page, 'Share this search').tap();

  await getButton(page, 'Share link').tap();

  await expect(page.getByLabel('System share sheet')).toContainText(
    `${WEB_URL}/c/3366CC-CC9933-1A2B3C`,
  );
});

test('closes a modal for a link that arrives while running', async ({page}) => {
  await openResults(page, '3366CC');
  await getButton(page, 'Pick Color').tap();
  await expect(getButton(page, 'Shop this color')).toBeVisible();

  await sendLink(page, 'CC9933');

  await expect(getHeading(page, '#CC9933')).toBeVisible();
  await expect(getButton(page, 'Shop this color')).toBeHidden();
});

test('closes a sheet for a link that arrives while running', async ({page}) => {
  await openResults(page, '3366CC');
  await openProductSheet(page);

  await sendLink(page, 'CC9933');

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('explains a malformed launch link', async ({page}) => {
  await launchSearch(page, '12345');

  await expect(page.getByText('That color link isn’t valid.')).toBeVisible();
  await expect(page.getByText('Start with a color')).toBeVisible();
});

test('shows the message above an open modal', async ({page}) => {
  await openResults(page, '3366CC');
  await getButton(page, 'Pick Color').tap();
  await expect(getButton(page, 'Shop this color')).toBeVisible();

  await sendLink(page, 'nonsense');

  await expect(page.getByText('That color link isn’t valid.')).toBeInViewport();
});
