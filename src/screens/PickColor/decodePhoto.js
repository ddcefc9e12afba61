import {AlphaType, ColorType, Skia} from '@shopify/react-native-skia';

/**
 * Decodes a downscaled, upright, sRGB copy of `photo` into memory, and deletes
 * both temporary files. Returns the Skia `image` to draw and the `bitmap` to sample.
 */
export default async function decodePhoto({images, files}, photo) {
  let compressedPhoto;
  try {
    compressedPhoto = await images.compressPhoto(photo);
    const image = Skia.Image.MakeImageFromEncoded(
      await Skia.Data.fromURI(compressedPhoto.uri),
    );
    if (!image) {
      throw new Error('The compressed photo is not a decodable image');
    }
    const size = {width: image.width(), height: image.height()};
    const data = image.readPixels(0, 0, {
      ...size,
      alphaType: AlphaType.Unpremul,
      colorType: ColorType.RGBA_8888,
    });
    if (!data) {
      throw new Error(`readPixels failed for ${size.width}x${size.height} px`);
    }
    return {image, bitmap: {...size, data}};
  } finally {
    await files.deleteFile(photo.uri);
    if (compressedPhoto) {
      await files.deleteFile(compressedPhoto.uri);
    }
  }
}
