import {AlphaType, ColorType, Skia} from '@shopify/react-native-skia';

/** Decodes an sRGB file into the Skia `image` to draw and the `bitmap` to sample. */
export default async function decodePhoto({uri}) {
  const image = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(uri));
  if (!image) {
    throw new Error('MakeImageFromEncoded returned null for the photo');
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
}
