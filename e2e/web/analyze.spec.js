import {
  choosePhoto,
  createSplitImage,
  getButton,
  getLink,
  getProducts,
  reloadAndDismissDialog,
  routeApiToStub,
} from './support/site.js';
import {readAstronautPhoto} from '../phone/support/photos.js';
import {expect, test} from '../support/fixtures.js';

const ONE_FACE_MESSAGE = 'Use a photo with one clear face.';

test.beforeEach(async ({page}) => {
  await page.goto('/analyze');
});

test('shops the palette of a photo', async ({page}) => {
  await choosePhoto(page, readAstronautPhoto());

  await getButton(page, 'Shop these colors').click();

  await expect(page.getByRole('region')).toHaveCount(12);
  await expect(getProducts(page).first()).toBeVisible();
});

test('saves a friend’s palette under their name', async ({page}) => {
  await page.getByRole('radio', {name: 'A friend'}).check();
  await page.getByLabel('Name (optional)').fill('Mom');
  await choosePhoto(page, readAstronautPhoto());

  await getButton(page, 'Save').click();

  await getLink(page, 'Profiles').click();
  await expect(getButton(page, 'Shop Mom')).toBeVisible();
});

test('changes the season from Adjust', async ({page}) => {
  await choosePhoto(page, readAstronautPhoto());
  await getButton(page, 'Adjust').click();
  await page.getByRole('radio', {name: 'Season'}).check();

  await page.getByRole('button', {name: 'Winter'}).click();

  await expect(
    page.getByRole('dialog').getByRole('heading', {name: /Winter$/}),
  ).toBeVisible();
});

test('analyzes a dropped photo', async ({page}) => {
  const dataTransfer = await page.evaluateHandle(base64 => {
    const bytes = Uint8Array.from(atob(base64), character =>
      character.charCodeAt(0),
    );
    const transfer = new DataTransfer();
    transfer.items.add(new File([bytes], 'photo.png'));
    return transfer;
  }, readAstronautPhoto().toString('base64'));

  await getButton(page, 'Choose photo').dispatchEvent('drop', {dataTransfer});

  await expect(page.getByText('Your palette')).toBeVisible();
});

test('asks for one face in a large photo without any', async ({page}) => {
  await choosePhoto(page, await createSplitImage(6000, 4000).jpeg().toBuffer());

  await expect(page.getByText(ONE_FACE_MESSAGE)).toBeVisible();
});

test('sends a camera frame for analysis', async ({page, context}) => {
  await context.grantPermissions(['camera']);
  await getButton(page, 'Take selfie').click();

  await getButton(page, 'Capture').click();

  // Chromium's fake camera shows a test pattern.
  await expect(page.getByText(ONE_FACE_MESSAGE)).toBeVisible();
});

test('explains a denied camera and still offers a file', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);

  await getButton(page, 'Take selfie').click();

  await expect(page.getByText('Camera access is off')).toBeVisible();
  await expect(getButton(page, 'Choose photo')).toBeEnabled();
});

test('retries after a server error', async ({page, stub}) => {
  await routeApiToStub(page, stub);
  await stub.setMode('error');
  await choosePhoto(page, readAstronautPhoto());
  await getButton(page, 'Retry').waitFor();
  await stub.setMode('normal');

  await getButton(page, 'Retry').click();

  await expect(page.getByText('Your palette')).toBeVisible();
});

test('shows an unsaved result again on Back', async ({page}) => {
  await page.getByLabel('Name (optional)').fill('Mom');
  await choosePhoto(page, readAstronautPhoto());
  await getButton(page, 'Shop these colors').click();

  await page.goBack();

  await expect(getButton(page, 'Save')).toBeEnabled();
  await expect(page.getByText('Mom', {exact: true})).toBeVisible();
});

test('starts a new analysis once the result is saved', async ({page}) => {
  await page.getByLabel('Name (optional)').fill('Mom');
  await choosePhoto(page, readAstronautPhoto());
  await getButton(page, 'Save').click();
  await getLink(page, 'Profiles').click();

  await getLink(page, 'New analysis').click();

  await expect(page.getByLabel('Name (optional)')).toBeEmpty();
});

test('asks before a reload discards an unsaved result', async ({page}) => {
  await choosePhoto(page, readAstronautPhoto());
  await page.getByText('Your palette').waitFor();

  const dialogType = await reloadAndDismissDialog(page);

  expect(dialogType).toBe('beforeunload');
});

test('moves the focus to the result', async ({page}) => {
  await choosePhoto(page, readAstronautPhoto());
  await page.getByText('Your palette').waitFor();

  await expect(page.locator('main:focus-within')).toBeVisible();
});
