/**
 * Compresses `photo`, reads it into memory and deletes both temporary files, whatever happens.
 * Retry resends the copy in memory, so no file outlives this call.
 */
export async function preparePhoto({images, files}, photo) {
  let compressedPhoto;
  try {
    compressedPhoto = await images.compressPhoto(photo);
    return await files.readPhoto(compressedPhoto);
  } finally {
    await files.deleteFile(photo.uri);
    if (compressedPhoto) {
      await files.deleteFile(compressedPhoto.uri);
    }
  }
}
