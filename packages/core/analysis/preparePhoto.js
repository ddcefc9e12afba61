/**
 * Compresses `photo`, reads it into memory and deletes both temporary files, whatever happens.
 * Callers work on what `readPhoto` returns, so no file outlives this call.
 */
export async function preparePhoto(
  {images, files},
  photo,
  readPhoto = files.readPhoto,
) {
  let compressedPhoto;
  try {
    compressedPhoto = await images.compressPhoto(photo);
    return await readPhoto(compressedPhoto);
  } finally {
    await files.deleteFile(photo.uri);
    if (compressedPhoto) {
      await files.deleteFile(compressedPhoto.uri);
    }
  }
}
