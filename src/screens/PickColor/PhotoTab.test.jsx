import {AlphaType, ColorType, Skia} from '@shopify/react-native-skia';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {flushUpdates} from '../../testing/advanceTime';
import {renderRoute} from '../../testing/renderRoute';

const IMAGE_SIZE = 100;
const VIEW_SIZE = 300;

const getHexField = () => screen.getByLabelText('Hex code');

/** Red is a pixel's column and green its row, so a sample encodes its center. */
function encodeCoordinateImage() {
  const pixels = Array.from({length: IMAGE_SIZE ** 2}, (_, index) => [
    index % IMAGE_SIZE,
    Math.floor(index / IMAGE_SIZE),
    0,
    255,
  ]);
  const imageInfo = {
    width: IMAGE_SIZE,
    height: IMAGE_SIZE,
    alphaType: AlphaType.Opaque,
    colorType: ColorType.RGBA_8888,
  };
  const data = Skia.Data.fromBytes(Uint8Array.from(pixels.flat()));
  return Skia.Image.MakeImage(imageInfo, data, IMAGE_SIZE * 4).encodeToBytes();
}

async function openPhotoTab(fileBytes = encodeCoordinateImage()) {
  jest
    .spyOn(Skia.Data, 'fromURI')
    .mockResolvedValue(Skia.Data.fromBytes(fileBytes));
  const app = await renderRoute('Pick Color');
  await app.pressByName('Photo', 'tab');
  return app;
}

async function openPhoto() {
  const app = await openPhotoTab();
  await app.pressByName('Choose photo');
  fireEvent(screen.getByTestId('photo-frame'), 'layout', {
    nativeEvent: {layout: {width: VIEW_SIZE, height: VIEW_SIZE}},
  });
  await flushUpdates();
  return app;
}

async function tapPhoto(point) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('photo-tap'), [
      {state: State.BEGAN, ...point},
      {state: State.ACTIVE, ...point},
    ]),
  );
  await flushUpdates();
}

test('offers no color to shop before a photo is open', async () => {
  await openPhotoTab();

  expect(screen.queryByText('Shop this color')).not.toBeOnTheScreen();
});

describe('while a photo loads', () => {
  beforeEach(async () => {
    const {pressByName, services} = await openPhotoTab();
    services.images.compressPhoto.mockReturnValue(new Promise(() => {}));
    await pressByName('Choose photo');
  });

  test('shows a progress indicator', () => {
    expect(screen.getByLabelText('Opening photo')).toBeOnTheScreen();
  });

  test.each(['Choose photo', 'Shop this color'])('disables "%s"', name => {
    expect(screen.getByRole('button', {name})).toBeDisabled();
  });
});

test('samples the center of a new photo', async () => {
  await openPhoto();

  expect(getHexField()).toHaveDisplayValue('#323200');
});

test.each([
  ['an interior point', {x: 49, y: 97}, '#102000'],
  ['the top left corner', {x: 0, y: 0}, '#020200'],
  ['the bottom right corner', {x: 300, y: 300}, '#616100'],
])('averages 5x5 pixels at %s', async (_, point, expectedHex) => {
  await openPhoto();

  await tapPhoto(point);

  expect(getHexField()).toHaveDisplayValue(expectedHex);
});

test('samples the pixel under the finger after zooming', async () => {
  const {pressByName} = await openPhoto();

  await pressByName('Zoom in');
  await tapPhoto({x: 150 + 60, y: 150});

  expect(getHexField()).toHaveDisplayValue('#3C3200');
});

test('samples a photo from the camera', async () => {
  const {pressByName} = await openPhotoTab();

  await pressByName('Take photo');
  fireEvent(screen.getByTestId('camera'), 'ready');
  await pressByName('Take photo');

  expect(getHexField()).toHaveDisplayValue('#323200');
});

test.each([
  ['decoding', encodeCoordinateImage()],
  ['failing to decode', Uint8Array.of(1, 2, 3)],
])('deletes both temporary files after %s', async (_, fileBytes) => {
  const {pressByName, services} = await openPhotoTab(fileBytes);

  await pressByName('Choose photo');

  expect(services.files.deleteFile.mock.calls).toEqual([
    ['file:///library.jpg'],
    ['file:///compressed.jpg'],
  ]);
});

test('explains a photo that cannot be decoded', async () => {
  const {pressByName} = await openPhotoTab(Uint8Array.of(1, 2, 3));

  await pressByName('Choose photo');

  expect(screen.getByText('We couldn’t open that photo')).toBeOnTheScreen();
});

test('keeps the open photo when the next one fails', async () => {
  const {pressByName, services} = await openPhoto();
  services.images.compressPhoto.mockRejectedValue(new Error('Corrupt file'));

  await pressByName('Choose photo');
  await pressByName('Dismiss');

  expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
  expect(screen.queryByText(/couldn’t open/)).not.toBeOnTheScreen();
});

test('keeps "Choose photo" available when the camera is denied', async () => {
  const {pressByName, services} = await openPhotoTab();
  services.permissions.requestCamera.mockResolvedValue('denied');

  await pressByName('Take photo');

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Choose photo'})).toBeEnabled();
});
