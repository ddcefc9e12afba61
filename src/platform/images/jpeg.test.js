import sharp from 'sharp';

import {readJpegSize, stripJpegMetadata} from './jpeg';

function createImage() {
  return sharp({
    create: {width: 300, height: 520, channels: 3, background: '#3366CC'},
  });
}

function decodePixels(jpegBytes) {
  return sharp(Buffer.from(jpegBytes)).raw().toBuffer();
}

function readMetadata(jpegBytes) {
  return sharp(Buffer.from(jpegBytes)).metadata();
}

describe('stripJpegMetadata', () => {
  test('removes EXIF with its location', async () => {
    const jpegBytes = await createImage()
      .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'}})
      .jpeg()
      .toBuffer();

    const metadata = await readMetadata(stripJpegMetadata(jpegBytes));

    expect(metadata.exif).toBeUndefined();
  });

  test.each([
    ['XMP', 0xe1, 'http://ns.adobe.com/xap/1.0/\0<private/>'],
    ['an embedded picture index', 0xe2, 'MPF\0private'],
    ['a JFIF thumbnail', 0xe0, 'JFXX\0private'],
    ['IPTC', 0xed, 'Photoshop 3.0\0private'],
    ['a comment', 0xfe, 'private'],
  ])('removes %s', async (_description, marker, payload) => {
    const expectedBytes = await createImage().jpeg().toBuffer();
    const jpegBytes = Buffer.concat([
      expectedBytes.subarray(0, 2),
      Buffer.from([0xff, marker, 0, payload.length + 2]),
      Buffer.from(payload),
      expectedBytes.subarray(2),
    ]);

    expect(Buffer.from(stripJpegMetadata(jpegBytes))).toEqual(expectedBytes);
  });

  test('keeps the color profile', async () => {
    const jpegBytes = await createImage()
      .withIccProfile('p3')
      .jpeg()
      .toBuffer();

    const metadata = await readMetadata(stripJpegMetadata(jpegBytes));

    expect(metadata.icc).toHaveLength(
      (await readMetadata(jpegBytes)).icc.length,
    );
  });

  test('leaves every pixel unchanged', async () => {
    const jpegBytes = await createImage()
      .withExif({IFD0: {Make: 'Camera'}})
      .jpeg()
      .toBuffer();

    const pixels = await decodePixels(stripJpegMetadata(jpegBytes));

    expect(pixels.equals(await decodePixels(jpegBytes))).toBe(true);
  });

  test('rejects bytes of another format', async () => {
    const pngBytes = await createImage().png().toBuffer();

    expect(() => stripJpegMetadata(pngBytes)).toThrow('start-of-image');
  });

  test('rejects a JPEG that ends before its first scan', async () => {
    const jpegBytes = await createImage().jpeg().toBuffer();

    expect(() => stripJpegMetadata(jpegBytes.subarray(0, 40))).toThrow(
      'no marker at offset',
    );
  });
});

describe('readJpegSize', () => {
  test.each([false, true])(
    'reads the size when progressive is %s',
    async progressive => {
      const jpegBytes = await createImage().jpeg({progressive}).toBuffer();

      expect(readJpegSize(jpegBytes)).toEqual({width: 300, height: 520});
    },
  );
});
