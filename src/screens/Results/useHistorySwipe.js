import {useCallback, useEffect, useMemo, useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import {
  Easing,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {useServices} from '../../services/ServicesContext';

// Distances are in points. A drag must be clearly horizontal to take over from the list.
const ACTIVATION_DISTANCE = 20;
const MAX_VERTICAL_DRIFT = 14;
export const STEP_DISTANCE = 90;
// The release velocity is extrapolated over this time and added to the distance.
const PROJECTION_SECONDS = 0.15;
// The fraction of the finger's movement that the list follows past either end.
const END_RESISTANCE = 0.22;

const SLIDE_OUT = {duration: 140, easing: Easing.out(Easing.quad)};
const SLIDE_IN = {duration: 220, easing: Easing.out(Easing.cubic)};
const BOUNCE = {duration: 350, dampingRatio: 0.5};

/**
 * A right swipe calls `onStep(-1)` and a left swipe `onStep(1)`. Past either
 * end of the history the content resists and bounces back. `translateX` positions
 * the content; `dragX` follows the finger only.
 */
export default function useHistorySwipe({canGoBack, canGoForward, onStep}) {
  const {haptics} = useServices();
  const {width} = useWindowDimensions();
  const translateX = useSharedValue(0);
  const dragX = useSharedValue(0);
  const [lastStep, setLastStep] = useState(null);

  const playImpact = useCallback(() => haptics.playImpact(), [haptics]);
  const commitStep = useCallback(
    offset => {
      onStep(offset);
      setLastStep({startX: (offset * width) / 3});
    },
    [onStep, width],
  );

  // Runs after the next search has rendered, so the previous one never slides back in.
  useEffect(() => {
    if (lastStep) {
      translateX.set(
        withSequence(
          withTiming(lastStep.startX, {duration: 0}),
          withTiming(0, SLIDE_IN),
        ),
      );
    }
  }, [lastStep, translateX]);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('history-swipe')
        .maxPointers(1)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-MAX_VERTICAL_DRIFT, MAX_VERTICAL_DRIFT])
        .onUpdate(({translationX}) => {
          'worklet';
          const canStep = translationX > 0 ? canGoBack : canGoForward;
          dragX.set(translationX);
          translateX.set(translationX * (canStep ? 1 : END_RESISTANCE));
        })
        .onEnd(({translationX, velocityX}, isReleased) => {
          'worklet';
          const direction = Math.sign(translationX);
          const distance =
            direction * (translationX + velocityX * PROJECTION_SECONDS);
          const canStep = direction > 0 ? canGoBack : canGoForward;

          dragX.set(withTiming(0, SLIDE_OUT));
          if (!isReleased || distance < STEP_DISTANCE) {
            translateX.set(withTiming(0, SLIDE_IN));
          } else if (canStep) {
            // The step also commits if another swipe interrupts the slide.
            translateX.set(
              withTiming(direction * width, SLIDE_OUT, () => {
                scheduleOnRN(commitStep, -direction);
              }),
            );
          } else {
            scheduleOnRN(playImpact);
            translateX.set(withSpring(0, BOUNCE));
          }
        }),
    [canGoBack, canGoForward, commitStep, dragX, playImpact, translateX, width],
  );

  return {gesture, translateX, dragX};
}
