import {act} from '@testing-library/react-native';
import {DeviceEventEmitter, Platform} from 'react-native';

import {flushUpdates} from './advanceTime';

export const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

export async function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}
