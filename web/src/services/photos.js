const MAX_SIDE_PX = 1024;
const JPEG_QUALITY = 0.92;

/** A photo is a blob and its object URL, which its owner revokes. */
export function createPhoto(blob) {
  return {blob, uri: URL.createObjectURL(blob)};
}

/**
 * Draws `source` on a white sRGB canvas of at most 1024 px. The browser applies the EXIF
 * rotation and the color profile as it decodes, and a canvas holds no metadata.
 */
export async function drawDownscaled(source) {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(
    1,
    MAX_SIDE_PX / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = new OffscreenCanvas(
    Math.max(1, Math.round(bitmap.width * scale)),
    Math.max(1, Math.round(bitmap.height * scale)),
  );
  const context = canvas.getContext('2d', {willReadFrequently: true});
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas;
}

/** Encodes a blob or a video frame as a downscaled JPEG photo. */
export async function encodePhoto(source) {
  const canvas = await drawDownscaled(source);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return {...createPhoto(blob), width: canvas.width, height: canvas.height};
}

export function compressPhoto(photo) {
  return encodePhoto(photo.blob);
}
