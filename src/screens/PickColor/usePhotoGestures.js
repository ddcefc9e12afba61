import {
  mapPointToPixel,
  measurePinch,
  transformViewport,
} from '@huelark/core/picker/viewport';
import {useMemo} from 'react';
import {Keyboard} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {useServices} from '../../services/ServicesContext';

// Both let the second finger of a pinch land before the first one picks.
const DRAG_DISTANCE = 8;
const HOLD_DURATION_MS = 250;

/**
 * One finger picks: a tap, a hold or a drag writes `pixel` and calls `onPick`.
 * Two fingers zoom and pan `viewport`. Both are shared values.
 */
export default function usePhotoGestures({layout, viewport, pixel, onPick}) {
  const {haptics} = useServices();
  const previousTouches = useSharedValue([]);
  // Stays true until the next gesture, so the last finger of a pinch picks nothing.
  const isPinch = useSharedValue(false);

  return useMemo(() => {
    function handlePickStart() {
      Keyboard.dismiss();
      haptics.playImpact();
    }

    function movePick(point) {
      'worklet';
      if (!isPinch.get()) {
        const nextPixel = mapPointToPixel(point, viewport.get(), layout);
        pixel.set(nextPixel);
        scheduleOnRN(onPick, nextPixel);
      }
    }

    function startPick(point) {
      'worklet';
      if (!isPinch.get()) {
        movePick(point);
        scheduleOnRN(handlePickStart);
      }
    }

    const pan = Gesture.Pan()
      .withTestId('photo-pan')
      .minDistance(DRAG_DISTANCE)
      .onTouchesDown(({allTouches}) => {
        'worklet';
        isPinch.set(allTouches.length > 1);
        previousTouches.set(allTouches);
      })
      .onTouchesMove(({allTouches}) => {
        'worklet';
        if (allTouches.length === 2 && previousTouches.get().length === 2) {
          const pinch = measurePinch(previousTouches.get(), allTouches);
          viewport.set(transformViewport(viewport.get(), pinch, layout));
        }
        previousTouches.set(allTouches);
      })
      .onStart(startPick)
      .onUpdate(movePick);
    const tap = Gesture.Tap()
      .withTestId('photo-tap')
      .maxDistance(DRAG_DISTANCE)
      .maxDuration(HOLD_DURATION_MS)
      .onStart(startPick);
    const hold = Gesture.LongPress()
      .maxDistance(DRAG_DISTANCE)
      .minDuration(HOLD_DURATION_MS)
      .onStart(startPick);

    return Gesture.Simultaneous(pan, tap, hold);
  }, [haptics, isPinch, layout, onPick, pixel, previousTouches, viewport]);
}
