import {getColorName} from '@huelark/core/color/names';
import {useEffect, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import Swatch from '../../components/Swatch';
import Touchable from '../../components/Touchable';
import {colors, radii, sizes, spacing} from '../../theme/theme';

const DOTS_BEFORE_ACTIVE = 2;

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
  );
}

const styles = StyleSheet.create({
  content: {paddingLeft: spacing.sm},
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
