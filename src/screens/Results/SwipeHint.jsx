import {StyleSheet} from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';

import {STEP_DISTANCE} from './useHistorySwipe';
import ColorStrip from '../../components/ColorStrip';
import {spacing} from '../../theme/theme';

/** The colors of the adjacent `search`, revealed at `edge` as the drag grows. */
export default function SwipeHint({search, edge, dragX}) {
  const direction = edge === 'left' ? 1 : -1;

  const animatedStyle = useAnimatedStyle(() => {
    const progress = interpolate(
      direction * dragX.get(),
      [0, STEP_DISTANCE],
      [0, 1],
      Extrapolation.CLAMP,
    );
    return {opacity: progress, transform: [{scale: 0.5 + progress / 2}]};
  });

  return (
    <Animated.View style={[styles.hint, styles[edge], animatedStyle]}>
      <ColorStrip colorHexes={search.colors} style={styles.strip} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hint: {position: 'absolute'},
  left: {left: spacing.lg},
  right: {right: spacing.lg},
  strip: {height: 52, width: 52},
});
