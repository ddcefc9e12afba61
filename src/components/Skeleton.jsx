import {useEffect} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import {durationsMs} from '../theme/theme';

const PULSE = {duration: 750};
const DIMMED_OPACITY = 0.5;

/**
 * Pulses the `SkeletonBlock`s inside it. It takes up its space at once but
 * stays invisible for a moment, so that a fast response never flashes it.
 */
export default function Skeleton({label, style, children}) {
  const opacity = useSharedValue(0);

  useEffect(() => {
    // With reduced motion, Reanimated jumps to the last value: fully opaque.
    const pulse = withSequence(
      withTiming(DIMMED_OPACITY, PULSE),
      withTiming(1, PULSE),
    );
    opacity.set(
      withDelay(
        durationsMs.skeletonDelay,
        withSequence(withTiming(1, {duration: 150}), withRepeat(pulse, -1)),
      ),
    );
  }, [opacity]);

  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  return (
    <Animated.View
      accessible
      aria-label={label}
      role="progressbar"
      style={[style, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
