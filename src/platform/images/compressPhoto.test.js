import {File} from 'expo-file-system';
import {Image, Platform} from 'react-native';
import {NitroModules} from 'react-native-nitro-modules';
import sharp from 'sharp';

import {compressPhoto} from './compressPhoto';

jest.mock('react-native-nitro-modules', () => {
  const compressor = {image_compress: jest.fn()};
  return {NitroModules: {createHybridObject: () => compressor}};
});

const SOURCE = {uri: 'file:///mock/cache/source.jpg'};
const nativeCompress =
  NitroModules.createHybridObject('Compressor').image_compress;

function setSourceSize(width, height) {
  jest.spyOn(Image, 'getSize').mockResolvedValue({width, height});
}

function getNativeOptions() {
  return nativeCompress.mock.lastCall[1];
}

beforeEach(async () => {
  // Combines both platforms' behaviors: iOS copies EXIF, and Android wraps lines.
  const jpegBytes = await sharp({
    create: {width: 768, height: 1024, channels: 3, background: '#3366CC'},
  })
    .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'}})
    .jpeg()
    .toBuffer();
  nativeCompress
    .mockReset()
    .mockResolvedValue(jpegBytes.toString('base64').replace(/.{76}/g, '$&\n'));
  setSourceSize(3024, 4032);
});

test('writes a JPEG without EXIF', async () => {
  const {uri} = await compressPhoto(SOURCE);

  const metadata = await sharp(
    Buffer.from(await new File(uri).bytes()),
  ).metadata();
  expect(metadata.format).toBe('jpeg');
  expect(metadata.exif).toBeUndefined();
});

test('returns the size of the output', async () => {
  expect(await compressPhoto(SOURCE)).toMatchObject({width: 768, height: 1024});
});

test('writes a new file on every call', async () => {
  const firstPhoto = await compressPhoto(SOURCE);
  const secondPhoto = await compressPhoto(SOURCE);

  expect(new Set([SOURCE.uri, firstPhoto.uri, secondPhoto.uri]).size).toBe(3);
});

test('requests base64 output of at most 1024 px', async () => {
  await compressPhoto(SOURCE);

  expect(getNativeOptions()).toMatchObject({
    maxWidth: 1024,
    maxHeight: 1024,
    returnableOutputType: 'base64',
  });
});

test('requests a quality that is exact as a 32-bit float', async () => {
  await compressPhoto(SOURCE);

  const {quality} = getNativeOptions();
  expect(Math.fround(quality)).toBe(quality);
});

test('does not enlarge a small photo', async () => {
  setSourceSize(400, 300);

  await compressPhoto(SOURCE);

  expect(getNativeOptions()).toMatchObject(
    Platform.select({
      ios: {compressionMethod: 'manual', maxWidth: 400},
      android: {compressionMethod: 'auto'},
    }),
  );
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));
  afterEach(() => jest.restoreAllMocks());

  test.each([
    [0, 0],
    [5000, 2],
  ])(
    'keeps a photo of %i x %i px away from the compressor',
    async (width, height) => {
      setSourceSize(width, height);

      await expect(compressPhoto(SOURCE)).rejects.toThrow(
        `${width} x ${height} px`,
      );
      expect(nativeCompress).not.toHaveBeenCalled();
    },
  );
});
