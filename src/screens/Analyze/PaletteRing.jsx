import {StyleSheet, View} from 'react-native';
import Animated, {useReducedMotion} from 'react-native-reanimated';
import Svg, {Circle} from 'react-native-svg';

import {colors, dottedRingColors} from '../../theme/theme';

// In a view box 100 units wide, centered on the origin.
const RING_RADIUS = 41;
const DOT_RADIUS = 8.5;

const SPIN = {
  animationName: {to: {transform: [{rotate: '360deg'}]}},
  animationDuration: '3s',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
};

/** The Analyze mark, large: dots of `colorHexes` around `children`. */
export default function PaletteRing({
  size,
  colorHexes = dottedRingColors,
  isSpinning = false,
  children,
}) {
  const isMotionReduced = useReducedMotion();

  return (
    <View aria-hidden style={[styles.ring, {height: size, width: size}]}>
      <Animated.View
        style={[styles.dots, isSpinning && !isMotionReduced && SPIN]}>
        <Svg height={size} viewBox="-50 -50 100 100" width={size}>
          {colorHexes.map((colorHex, index) => {
            const angle = (2 * Math.PI * index) / colorHexes.length;
            return (
              <Circle
                cx={RING_RADIUS * Math.sin(angle)}
                cy={-RING_RADIUS * Math.cos(angle)}
                fill={colorHex}
                key={colorHex}
                r={DOT_RADIUS}
                stroke={colors.swatchHairline}
                strokeWidth={0.75}
              />
            );
          })}
        </Svg>
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center'},
  dots: {...StyleSheet.absoluteFill},
});
