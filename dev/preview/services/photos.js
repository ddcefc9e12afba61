const MAX_SIDE_PX = 1024;
const JPEG_QUALITY = 0.92;

/** Draws `source` at the given size and returns the object URL of a JPEG. */
export async function encodeJpeg(source, width, height) {
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d').drawImage(source, 0, 0, width, height);
  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: JPEG_QUALITY,
  });
  return URL.createObjectURL(blob);
}

export function pickPhoto() {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';

  return new Promise(resolve => {
    input.addEventListener('change', () =>
      resolve({uri: URL.createObjectURL(input.files[0])}),
    );
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export async function readPhoto({uri}) {
  const response = await fetch(uri);
  return response.blob();
}

/** The browser applies the EXIF rotation and converts to sRGB as it decodes. */
export async function compressPhoto(photo) {
  const bitmap = await createImageBitmap(await readPhoto(photo));
  const scale = Math.min(
    1,
    MAX_SIDE_PX / Math.max(bitmap.width, bitmap.height),
  );
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  return {uri: await encodeJpeg(bitmap, width, height), width, height};
}
