import {convertHexToHsv} from '@huelark/core/picker/hsv';
import usePickedColor from '@huelark/core/picker/usePickedColor';
import {useCallback} from 'react';
import {useSharedValue} from 'react-native-reanimated';

/**
 * Adds `sharedHsv` to `usePickedColor`. The wheel draws from it and writes to it on
 * the UI thread, then calls `syncHsv`. That call never writes back to `sharedHsv`, so
 * a busy JS thread cannot pull a thumb away from the finger.
 */
export default function useAnimatedPickedColor(initialHex) {
  const sharedHsv = useSharedValue(convertHexToHsv(initialHex));
  const moveThumbs = useCallback(hsv => sharedHsv.set(hsv), [sharedHsv]);

  return {...usePickedColor(initialHex, moveThumbs), sharedHsv};
}
