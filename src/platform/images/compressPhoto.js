import {File, Paths} from 'expo-file-system';
import {Image, Platform} from 'react-native';
import {Image as ImageCompressor, uuidv4} from 'react-native-compressor';

import {readJpegSize, stripJpegMetadata} from './jpeg';

const MAX_SIDE_PX = 1024;
// Must be exact as a 32-bit float, or the iOS compressor substitutes 0.8.
const JPEG_QUALITY = 0.9375;

/**
 * Writes a new temporary JPEG: upright, sRGB, at most 1024 px, without metadata.
 *
 * react-native-compressor rotates the photo and draws it into an sRGB bitmap,
 * which converts Display P3. Its file output is unusable here: it copies the
 * source's EXIF, location included, and on Android it returns the source file
 * when that is the smaller one. Its base64 output is always newly encoded.
 *
 * @returns {Promise<{uri: string, width: number, height: number}>}
 */
export async function compressPhoto({uri}) {
  const base64 = await ImageCompressor.compress(uri, {
    ...(await getResizeOptions(uri)),
    output: 'jpg',
    quality: JPEG_QUALITY,
    returnableOutputType: 'base64',
  });
  // On iOS the base64 output carries the source's EXIF too.
  const jpegBytes = stripJpegMetadata(decodeBase64(base64));
  const size = readJpegSize(jpegBytes);

  const file = new File(Paths.cache, `${uuidv4()}.jpg`);
  file.write(jpegBytes);
  return {uri: file.uri, ...size};
}

async function getResizeOptions(uri) {
  if (Platform.OS === 'android') {
    // Only 'auto' subsamples while decoding, which a 200 MP photo needs.
    return createResizeOptions('auto', MAX_SIDE_PX);
  }

  // On iOS the compressor terminates the app on a photo that it cannot decode
  // or that scales to less than one pixel.
  const {width, height} = await Image.getSize(uri);
  const longSide = Math.max(width, height);
  if (!(longSide / Math.min(width, height) < MAX_SIDE_PX)) {
    throw new Error(`Cannot compress a photo of ${width} x ${height} px`);
  }
  // 'auto' scales to a fractional size, which fades the last row or column.
  // 'manual' uses whole pixels, but enlarges a photo smaller than its limit.
  return createResizeOptions('manual', Math.min(longSide, MAX_SIDE_PX));
}

function createResizeOptions(compressionMethod, maxSide) {
  return {compressionMethod, maxWidth: maxSide, maxHeight: maxSide};
}

function decodeBase64(base64) {
  // Android wraps its base64 output in lines.
  const binaryString = atob(base64.replace(/\s/g, ''));
  return new Uint8Array(binaryString.length).map((_, index) =>
    binaryString.charCodeAt(index),
  );
}
