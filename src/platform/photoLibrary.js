import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';

import {deleteFile} from './files';

// 'compatible' converts HEIC to JPEG. On iOS the system converts it. On Android
// the library decodes and encodes the photo at full size, whereas the compressor
// subsamples the original while decoding.
const REPRESENTATION_MODE = Platform.select({
  ios: 'compatible',
  android: 'current',
});

/**
 * Shows the system photo picker. It runs outside the app's process, so it needs
 * no permission and offers the whole library even under limited photo access.
 *
 * @returns {Promise<{uri: string} | null>} A temporary copy, or null if canceled.
 */
export async function pickPhoto() {
  // The library reports failures in the result and never rejects.
  const {assets, didCancel, errorCode} = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: 1,
    assetRepresentationMode: REPRESENTATION_MODE,
  });

  if (didCancel) {
    return null;
  }
  if (errorCode) {
    throw Object.assign(
      new Error(`launchImageLibrary failed with errorCode "${errorCode}"`),
      {code: errorCode === 'permission' ? 'permission_denied' : 'pick_failed'},
    );
  }

  // A failed iCloud download or a corrupt file arrives as an asset without pixels.
  const [{uri, width}] = assets;
  if (!(width > 0)) {
    await deleteFile(uri);
    throw Object.assign(
      new Error(`The picked photo is not decodable: width is ${width}`),
      {code: 'pick_failed'},
    );
  }
  return {uri};
}
