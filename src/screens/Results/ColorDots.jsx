import {applyOpacity} from '@huelark/core/color/contrast';
import {getColorName} from '@huelark/core/color/names';
import {LinearGradient} from 'expo-linear-gradient';
import {useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import Swatch from '../../components/Swatch';
import Touchable from '../../components/Touchable';
import {colors, radii, sizes, spacing} from '../../theme/theme';

const DOTS_BEFORE_ACTIVE = 2;
const FADE_COLORS = [applyOpacity(colors.surface, 0), colors.surface];

/** One dot per section. The ring marks `activeIndex`, which is kept in view. */
export default function ColorDots({colorHexes, activeIndex, onSelect}) {
  const scrollViewRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    scrollViewRef.current.scrollTo({
      x: Math.max(0, activeIndex - DOTS_BEFORE_ACTIVE) * sizes.touchTarget,
      animated: !isMotionReduced,
    });
  }, [activeIndex, isMotionReduced]);

  return (
    <View style={styles.dots}>
      <ScrollView
        contentContainerStyle={styles.content}
        horizontal
        ref={scrollViewRef}
        role="tablist"
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}>
        {colorHexes.map((colorHex, index) => (
          <Touchable
            aria-label={`Jump to ${getColorName(colorHex)}`}
            aria-selected={index === activeIndex}
            key={colorHex}
            onPress={() => onSelect(index)}
            role="tab"
            style={styles.target}>
            <View style={[styles.ring, index === activeIndex && styles.active]}>
              <Swatch colorHex={colorHex} size={28} />
            </View>
          </Touchable>
        ))}
      </ScrollView>
      <LinearGradient
        colors={FADE_COLORS}
        end={{x: 1, y: 0}}
        start={{x: 0, y: 0}}
        style={styles.fade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  dots: {flex: 1},
  content: {paddingLeft: spacing.sm, paddingRight: spacing.lg},
  fade: {
    bottom: 0,
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
    top: 0,
    width: spacing.xl,
  },
  target: {
    alignItems: 'center',
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  ring: {
    borderColor: colors.transparent,
    borderRadius: radii.full,
    borderWidth: 2,
    padding: 2,
  },
  active: {borderColor: colors.text},
});
