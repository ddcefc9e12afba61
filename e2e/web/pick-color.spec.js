import {choosePhoto, createSplitImage, getButton} from './support/site.js';
import {expect, test} from '../support/fixtures.js';

const getHexField = page => page.getByLabel('Hex code');

async function clickAtFraction(locator, xFraction, yFraction) {
  const {width, height} = await locator.boundingBox();
  await locator.click({
    position: {x: width * xFraction, y: height * yFraction},
  });
}

async function openPhoto(page, image) {
  await page.getByRole('radio', {name: 'Photo'}).check();
  await choosePhoto(page, await image.toBuffer());
  await page.getByRole('application').waitFor();
  return page.getByRole('application');
}

async function measurePickError(page, expectedChannels) {
  const hex = await getHexField(page).inputValue();
  const channels = [...Buffer.from(hex.slice(1), 'hex')];
  const errors = channels.map((channel, index) =>
    Math.abs(channel - expectedChannels[index]),
  );
  return Math.max(...errors);
}

// A lossy encoding or a profile conversion moves a channel by a level or two.
function expectPickedColorNear(page, expectedChannels) {
  return expect
    .poll(() => measurePickError(page, expectedChannels))
    .toBeLessThanOrEqual(2);
}

test.beforeEach(async ({page}) => {
  await page.goto('/pick');
});

test('disables Shop for an invalid hex value', async ({page}) => {
  await getHexField(page).fill('#12345');

  await expect(page.getByRole('alert')).toBeVisible();
  await expect(getButton(page, 'Shop this color')).toBeDisabled();
});

test('picks a hue on the ring', async ({page}) => {
  await clickAtFraction(
    page.getByRole('group', {name: 'Color wheel'}),
    0.5,
    0.94,
  );

  await expect(page.getByRole('slider', {name: 'Hue'})).toHaveAttribute(
    'aria-valuenow',
    /^1(79|80|81)$/,
  );
});

test('moves the wheel with the keyboard', async ({page}) => {
  await getHexField(page).fill('#FF0000');

  await page.getByRole('slider', {name: 'Hue'}).press('Shift+ArrowRight');
  await page.getByRole('slider', {name: 'Shade'}).press('Shift+ArrowDown');

  await expect(getHexField(page)).toHaveValue('#E62600');
});

test('samples a large photo at the picked point', async ({page}) => {
  const photo = await openPhoto(page, createSplitImage(3000, 2000).png());

  await clickAtFraction(photo, 0.3, 0.5);

  await expect(getHexField(page)).toHaveValue('#CC3333');
});

test('samples a zoomed photo at the picked point', async ({page}) => {
  const photo = await openPhoto(page, createSplitImage(800, 600).png());
  await clickAtFraction(photo, 0.3, 0.5);
  await getButton(page, 'Zoom in').click();

  await clickAtFraction(photo, 0.7, 0.5);

  await expect(getHexField(page)).toHaveValue('#CC3333');
});

test('moves the picked point with the keyboard', async ({page}) => {
  const photo = await openPhoto(page, createSplitImage(800, 600).png());

  await photo.press('Shift+ArrowLeft');

  await expect(getHexField(page)).toHaveValue('#CC3333');
});

test('applies the EXIF rotation before sampling', async ({page}) => {
  const image = createSplitImage(800, 600)
    .withMetadata({orientation: 6})
    .jpeg({quality: 100});
  const photo = await openPhoto(page, image);

  await clickAtFraction(photo, 0.6, 0.25);

  await expectPickedColorNear(page, [0xcc, 0x33, 0x33]);
});

test('converts Display P3 to sRGB before sampling', async ({page}) => {
  const photo = await openPhoto(
    page,
    createSplitImage(800, 600).withIccProfile('p3').png(),
  );

  await clickAtFraction(photo, 0.3, 0.5);

  await expectPickedColorNear(page, [0xcc, 0x33, 0x33]);
});

test('explains a file that is not an image', async ({page}) => {
  await page.getByRole('radio', {name: 'Photo'}).check();

  await choosePhoto(page, Buffer.from('not an image'));

  await expect(page.getByText('We couldn’t open that photo')).toBeVisible();
});

test('samples a new photo at its center', async ({page}) => {
  const redHalf = {left: 0, top: 0, width: 300, height: 300};

  await openPhoto(page, createSplitImage(800, 600).extract(redHalf).png());

  await expect(getHexField(page)).toHaveValue('#CC3333');
});

test('shows the photo again on Back', async ({page}) => {
  const photo = await openPhoto(page, createSplitImage(800, 600).png());
  await getButton(page, 'Shop this color').click();

  await page.goBack();

  await expect(photo).toBeVisible();
});
