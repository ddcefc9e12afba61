import {Directory, File, Paths} from 'expo-file-system';
import {Platform} from 'react-native';

const PHOTO_NAME_PATTERN = /\.(jpe?g|png|gif|heic|heif|webp|avif)$/i;

/** Deletes a temporary copy. Ignores any other file and never rejects. */
export async function deleteFile(uri) {
  try {
    const file = new File(uri);
    if (isTemporaryFile(file)) {
      file.delete();
    }
  } catch {
    // The file does not exist, or `deleteStalePhotos` retries at the next launch.
  }
}

/** Deletes the temporary photos of a crashed or terminated process. Never rejects. */
export async function deleteStalePhotos() {
  try {
    const photos = getTemporaryDirectories()
      .flatMap(directory => directory.list())
      .filter(entry => PHOTO_NAME_PATTERN.test(entry.name));
    await Promise.all(photos.map(photo => deleteFile(photo.uri)));
  } catch {
    // The system also purges these directories.
  }
}

/** Reads a JPEG into a data URI, so that its file can be deleted before the upload. */
export async function readPhoto({uri}) {
  return {uri: `data:image/jpeg;base64,${await new File(uri).base64()}`};
}

// The camera and the picker write to the cache directory on Android, and to
// <container>/tmp on iOS, where the cache directory is <container>/Library/Caches.
function getTemporaryDirectories() {
  return Platform.OS === 'ios'
    ? [Paths.cache, new Directory(Paths.cache, '..', '..', 'tmp')]
    : [Paths.cache];
}

function isTemporaryFile(file) {
  const parentUri = normalizeDirectoryUri(file.parentDirectory.uri);
  return getTemporaryDirectories().some(
    directory => normalizeDirectoryUri(directory.uri) === parentUri,
  );
}

// On iOS /var is a symbolic link to /private/var, and libraries use both forms.
function normalizeDirectoryUri(uri) {
  return uri.replace('file:///private/', 'file:///').replace(/\/$/, '');
}
