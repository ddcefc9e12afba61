import {Linking, Platform} from 'react-native';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';

const CAMERA_PERMISSION = Platform.select({
  ios: PERMISSIONS.IOS.CAMERA,
  android: PERMISSIONS.ANDROID.CAMERA,
});

/** @returns {Promise<'granted' | 'denied' | 'unavailable'>} */
export async function requestCamera() {
  switch (await request(CAMERA_PERMISSION)) {
    case RESULTS.GRANTED:
      return 'granted';
    case RESULTS.UNAVAILABLE:
      return 'unavailable';
    default:
      return 'denied';
  }
}

export function openSettings() {
  return Linking.openSettings();
}
