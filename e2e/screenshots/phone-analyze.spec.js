import {emulateSafeArea, scaleText} from '../phone/support/device.js';
import {choosePhoto, readAstronautPhoto} from '../phone/support/photos.js';
import {
  getButton,
  getProducts,
  waitUntilStable,
} from '../phone/support/shop.js';
import {expect, getPreviewUrl, test} from '../support/fixtures.js';

const SLOW_UPLOAD_BYTES_PER_SECOND = 4_000;

const photo = readAstronautPhoto();

test.beforeEach(async ({page, stub}) => {
  await emulateSafeArea(page);
  await page.goto(getPreviewUrl({apiUrl: stub.url}));
  await page.getByRole('button', {name: 'Analyze'}).tap();
  await expect(page.getByText('Who is it for?')).toBeVisible();
});

test('form', async ({context, page, saveScreenshot}) => {
  await saveScreenshot('analyze-form');

  await context.setOffline(true);
  await expect(page.getByText('Analyze needs a connection.')).toBeVisible();
  await saveScreenshot('analyze-offline');

  await scaleText(page, 1.3);
  await saveScreenshot('analyze-form-large-text');
});

test('camera', async ({context, page, saveScreenshot}) => {
  await context.grantPermissions(['camera']);
  await page.getByRole('button', {name: 'Take selfie'}).tap();
  await expect(page.getByRole('button', {name: 'Take photo'})).toBeEnabled();
  await saveScreenshot('analyze-camera');
});

test('denied camera', async ({context, page, saveScreenshot}) => {
  await context.grantPermissions([]);
  await page.getByRole('button', {name: 'Take selfie'}).tap();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await saveScreenshot('analyze-camera-denied');
});

test('denied photo library', async ({page, saveScreenshot}) => {
  // A browser never denies its file chooser, so this rejects as the phone's adapter does.
  await page.evaluate(() => {
    HTMLInputElement.prototype.click = () => {
      throw Object.assign(new Error('Denied'), {code: 'permission_denied'});
    };
  });
  await getButton(page, 'Choose photo').tap();
  await expect(page.getByText('Photo access is off')).toBeVisible();
  await saveScreenshot('analyze-library-denied');
});

test('upload', async ({context, page, saveScreenshot}) => {
  const session = await context.newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: SLOW_UPLOAD_BYTES_PER_SECOND,
  });
  await choosePhoto(page, photo);
  await expect(page.getByText(/^\d\d% sent/)).toBeVisible();
  await saveScreenshot('analyze-uploading');
});

test('unsaved result', async ({page, saveScreenshot}) => {
  await page.getByRole('radio', {name: 'A friend'}).tap();
  await page.getByLabel('Name (optional)').fill('Mom');
  await choosePhoto(page, photo);
  await getButton(page, 'Start over').tap();
  await waitUntilStable(getButton(page, 'Discard'));
  await saveScreenshot('analyze-unsaved');

  await page.getByRole('dialog').getByLabel('Close').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Shop these colors').tap();
  await expect(getProducts(page).first()).toBeVisible();
  await saveScreenshot('results-unsaved-palette');
});

test('progress and failures', async ({page, saveScreenshot, stub}) => {
  await stub.setMode('timeout');
  await choosePhoto(page, photo);
  await expect(page.getByText('Reading the colors')).toBeVisible();
  await saveScreenshot('analyze-progress');
  await page.getByRole('button', {name: 'Cancel'}).tap();

  await stub.setMode('error');
  await choosePhoto(page, photo);
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await saveScreenshot('analyze-error');

  await stub.setMode('no_face');
  await page.getByRole('button', {name: 'Retry'}).tap();
  await expect(page.getByText(/one clear face/)).toBeVisible();
  await saveScreenshot('analyze-no-face');
});

test('result', async ({page, saveScreenshot, stub}) => {
  await choosePhoto(page, photo);
  await expect(page.getByText('Your palette')).toBeVisible();
  await saveScreenshot('analyze-result');

  await page.getByRole('button', {name: 'Adjust'}).tap();
  await waitUntilStable(page.getByRole('radio', {name: 'Sand'}));
  await page.getByRole('radio', {name: 'Sand'}).tap();
  await expect(page.getByRole('radio', {name: 'Sand'})).toBeChecked();
  await saveScreenshot('analyze-adjust-skin');

  await stub.setMode('error');
  await page.getByRole('tab', {name: 'Season'}).tap();
  await page.getByRole('radio', {name: /Winter/}).tap();
  await expect(page.getByText(/went wrong/)).toBeVisible();
  await waitUntilStable(page.getByRole('tab', {name: 'Season'}));
  await saveScreenshot('analyze-adjust-error');

  await scaleText(page, 1.3);
  await saveScreenshot('analyze-adjust-large-text');
});

test('result with warnings', async ({page, saveScreenshot, stub}) => {
  await stub.setMode('normal', {warnings: ['dim_light', 'hair_from_eyebrows']});
  await page.getByRole('radio', {name: 'A friend'}).tap();
  await page
    .getByLabel('Name (optional)')
    .fill('My oldest friend from the choir in Leeds');
  await choosePhoto(page, photo);
  await page.getByRole('button', {name: 'Save'}).tap();
  await expect(page.getByText('Saved to Profiles')).toBeVisible();
  await expect(page.getByText('Saved to Profiles')).toBeHidden();
  await saveScreenshot('analyze-result-warnings');

  await scaleText(page, 1.3);
  await saveScreenshot('analyze-result-large-text');
});
