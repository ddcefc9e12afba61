import {emulateSafeArea, scaleText} from '../phone/support/device.js';
import {choosePhoto} from '../phone/support/photos.js';
import {expect, getPreviewUrl, test} from '../support/fixtures.js';

test.beforeEach(async ({page, stub}) => {
  await emulateSafeArea(page);
  await page.goto(getPreviewUrl({apiUrl: stub.url}));
  await page.getByRole('button', {name: 'Pick Color'}).tap();
  await expect(page.getByTestId('wheel')).toBeVisible();
});

test('wheel', async ({page, saveScreenshot}) => {
  await saveScreenshot('pick-color-wheel');

  const hexTextByName = {
    white: '#FFFFFF',
    black: '#000000',
    neon: '#CCFF00',
    'invalid-hex': '#12345',
  };
  for (const [name, hexText] of Object.entries(hexTextByName)) {
    await page.getByLabel('Hex code').fill(hexText);
    await saveScreenshot(`pick-color-${name}`);
  }

  await page.getByLabel('Hex code').fill('#B57EDC');
  await scaleText(page, 1.3);
  await saveScreenshot('pick-color-wheel-large-text');
});

test('photo', async ({page, request, saveScreenshot, stub}) => {
  await page.getByRole('tab', {name: 'Photo'}).tap();
  await saveScreenshot('pick-color-photo-empty');

  // The preview's crash reporter logs to the console.
  await page.evaluate(() => {
    console.error = () => {};
  });
  await choosePhoto(page, Buffer.from('not an image'));
  await expect(page.getByText('We couldn’t open that photo')).toBeVisible();
  await saveScreenshot('pick-color-photo-unreadable');

  const response = await request.get(`${stub.url}/images/tie/1F6F78.jpg`);
  await choosePhoto(page, await response.body());
  await expect(page.getByRole('img', {name: 'Your photo'})).toBeVisible();
  await saveScreenshot('pick-color-photo');

  await page.getByRole('button', {name: 'Zoom in'}).tap();
  await page.getByRole('img', {name: 'Your photo'}).tap();
  await saveScreenshot('pick-color-photo-zoomed');

  await scaleText(page, 1.3);
  await saveScreenshot('pick-color-photo-large-text');
});

test('photo loading', async ({page, saveScreenshot}) => {
  await page.evaluate(() => {
    window.createImageBitmap = () => new Promise(() => {});
  });
  await page.getByRole('tab', {name: 'Photo'}).tap();
  await choosePhoto(page, Buffer.from('never decoded'));
  await expect(page.getByLabel('Opening photo')).toBeVisible();
  await saveScreenshot('pick-color-photo-loading');
});

test('camera', async ({context, page, saveScreenshot}) => {
  await context.grantPermissions([]);
  await page.getByRole('tab', {name: 'Photo'}).tap();
  await page.getByRole('button', {name: 'Take photo'}).tap();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await saveScreenshot('pick-color-camera-denied');
});
