import {emulateSafeArea, scaleText} from '../phone/support/device.js';
import {expect, getPreviewUrl, test} from '../support/fixtures.js';

async function openSettings(page, stub) {
  await emulateSafeArea(page);
  await page.goto(getPreviewUrl({apiUrl: stub.url}));
  await page.getByRole('tab', {name: 'Settings'}).tap();
}

test('filters and feedback', async ({context, page, saveScreenshot, stub}) => {
  await openSettings(page, stub);
  await page.getByRole('checkbox').nth(1).tap();
  await saveScreenshot('settings');

  await page.getByRole('checkbox', {name: 'Yarn'}).tap();
  await page.getByLabel('Your feedback').fill('Please add more knitwear.');
  await saveScreenshot('settings-feedback');

  await context.setOffline(true);
  await page.getByRole('button', {name: 'Send feedback'}).tap();
  await expect(page.getByText(/1 message saved/)).toBeVisible();
  await saveScreenshot('settings-feedback-queued');

  await context.setOffline(false);
  await expect(page.getByText('Sent. Thank you!')).toBeVisible();
  await page.getByText(/Crashlytics/).scrollIntoViewIfNeeded();
  await saveScreenshot('settings-about');

  await scaleText(page, 1.3);
  await page.getByRole('checkbox', {name: 'Yarn'}).scrollIntoViewIfNeeded();
  await saveScreenshot('settings-large-text');
});

test('loading', async ({page, saveScreenshot, stub}) => {
  await stub.setMode('timeout');
  await openSettings(page, stub);
  await expect(page.getByLabel('Loading stores')).not.toHaveCSS('opacity', '0');
  await saveScreenshot('settings-loading');
});

test('no stores', async ({page, saveScreenshot, stub}) => {
  await page.route('**/retailers', async route =>
    route.fulfill({response: await route.fetch(), json: {retailers: []}}),
  );
  await openSettings(page, stub);
  await expect(page.getByText('No stores yet')).toBeVisible();
  await saveScreenshot('settings-no-stores');
});

test('error and offline', async ({context, page, saveScreenshot, stub}) => {
  await stub.setMode('error');
  await openSettings(page, stub);
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await saveScreenshot('settings-error');

  await context.setOffline(true);
  await expect(page.getByText(/categories need a connection/)).toBeVisible();
  await saveScreenshot('settings-offline');
});
