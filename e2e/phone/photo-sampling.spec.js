import {getLoupeCenter, LOUPE_RADIUS} from '@huelark/core/picker/loupe';
import sharp from 'sharp';

import {choosePhoto} from './support/photos.js';
import {performPinch} from './support/pinch.js';
import {getButton} from './support/shop.js';
import {getCenter, startTouch} from './support/touch.js';
import {expect, getPreviewUrl, test} from '../support/fixtures.js';

const RED = [220, 40, 50];
const GREEN = [40, 170, 80];
const BLUE = [50, 80, 200];
const YELLOW = [240, 200, 40];
// The photo is encoded as a JPEG twice, and Display P3 is quantized to 8 bits.
const CHANNEL_TOLERANCE = 4;

const getPhoto = page => page.getByRole('img', {name: 'Your photo'});

/** Red and green on top of blue and yellow, above the 1024 px limit. */
function createQuadrantImage() {
  const pixels = Buffer.from([RED, GREEN, BLUE, YELLOW].flat());
  return sharp(pixels, {raw: {width: 2, height: 2, channels: 3}})
    .resize(1600, 1600, {kernel: 'nearest'})
    .jpeg({quality: 100});
}

async function openPhoto(page, image) {
  await page.goto(getPreviewUrl());
  await getButton(page, 'Pick Color').tap();
  await page.getByRole('tab', {name: 'Photo'}).tap();
  await choosePhoto(page, await image.toBuffer());
  const center = await getCenter(getPhoto(page));
  const offsetFromCenter = (x, y) => ({x: center.x + x, y: center.y + y});
  const tapPhoto = (x, y) => page.touchscreen.tap(center.x + x, center.y + y);
  return {offsetFromCenter, tapPhoto};
}

function measureDifference(channels, expectedChannels) {
  return Math.max(
    ...expectedChannels.map((value, index) =>
      Math.abs(value - channels[index]),
    ),
  );
}

function expectChannels(readChannels, expectedChannels) {
  return expect
    .poll(async () => measureDifference(await readChannels(), expectedChannels))
    .toBeLessThanOrEqual(CHANNEL_TOLERANCE);
}

function expectPickedColor(page, expectedChannels) {
  return expectChannels(async () => {
    const hex = await page.getByLabel('Hex code').inputValue();
    return Buffer.from(hex.slice(1), 'hex');
  }, expectedChannels);
}

function expectScreenColor(page, point, expectedChannels) {
  return expectChannels(async () => {
    const png = await page.screenshot({clip: {...point, width: 1, height: 1}});
    return sharp(png).raw().toBuffer();
  }, expectedChannels);
}

test('samples the tapped color up to the edges', async ({page}) => {
  const {tapPhoto} = await openPhoto(page, createQuadrantImage());
  const edge = (await getPhoto(page).boundingBox()).width / 2 - 1;

  await tapPhoto(-edge, -edge);
  await expectPickedColor(page, RED);
  await tapPhoto(edge, edge);
  await expectPickedColor(page, YELLOW);
});

test('follows a dragging finger', async ({page}) => {
  const {offsetFromCenter} = await openPhoto(page, createQuadrantImage());

  const touch = await startTouch(page, offsetFromCenter(-80, -80));
  await expectPickedColor(page, RED);
  await touch.moveBy({x: 160});

  await expectPickedColor(page, GREEN);
  await touch.release();
});

test('draws the loupe above the finger, in the sampled color', async ({
  page,
}) => {
  const {offsetFromCenter} = await openPhoto(page, createQuadrantImage());
  const box = await getPhoto(page).boundingBox();
  // The finger is on blue, and the loupe is drawn over red.
  const finger = offsetFromCenter(-80, 15);
  const lens = getLoupeCenter(
    {x: finger.x - box.x, y: finger.y - box.y},
    {viewWidth: box.width, viewHeight: box.height},
  );
  const {x, y} = {x: box.x + lens.x, y: box.y + lens.y};

  const touch = await startTouch(page, finger);

  await expectScreenColor(page, {x, y}, BLUE);
  await expectScreenColor(page, {x, y: y - LOUPE_RADIUS + 7}, BLUE);
  await touch.release();
});

test('samples what is on screen after a pinch', async ({page}) => {
  const {offsetFromCenter, tapPhoto} = await openPhoto(
    page,
    createQuadrantImage(),
  );
  const focus = offsetFromCenter(-30, 0);

  // Tripling the size moves the quadrants' shared corner from (0, 0) to (60, 0).
  await performPinch(page, {...focus, span: 60}, {...focus, span: 180});

  await tapPhoto(55, -5);
  await expectPickedColor(page, RED);
  await tapPhoto(65, 5);
  await expectPickedColor(page, YELLOW);
});

test('pans with two fingers without picking', async ({page}) => {
  const {offsetFromCenter, tapPhoto} = await openPhoto(
    page,
    createQuadrantImage(),
  );
  await tapPhoto(10, -10);
  await expectPickedColor(page, GREEN);
  await getButton(page, 'Zoom in').tap();

  await performPinch(
    page,
    {...offsetFromCenter(-60, 100), span: 80},
    {...offsetFromCenter(60, 100), span: 80},
  );

  await expectScreenColor(page, offsetFromCenter(60, 120), BLUE);
  await expectPickedColor(page, GREEN);
});

test('samples a photo upright when EXIF rotates it', async ({page}) => {
  // Orientation 6 is a quarter turn clockwise: bottom left becomes top left.
  const image = createQuadrantImage().withMetadata({orientation: 6});
  const {tapPhoto} = await openPhoto(page, image);

  await tapPhoto(-80, -80);

  await expectPickedColor(page, BLUE);
});

test('samples a Display P3 photo in sRGB', async ({page}) => {
  const image = createQuadrantImage().withIccProfile('p3');
  const storedChannels = await sharp(await image.toBuffer(), {ignoreIcc: true})
    .raw()
    .toBuffer();
  expect(measureDifference(storedChannels, RED)).toBeGreaterThan(
    3 * CHANNEL_TOLERANCE,
  );
  const {tapPhoto} = await openPhoto(page, image);

  await tapPhoto(-80, -80);

  await expectPickedColor(page, RED);
});
