import Slider from '@react-native-community/slider';
import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import AppText from '../../components/AppText';
import {colors, MAX_FONT_SCALE, radii, sizes, spacing} from '../../theme/theme';

const THUMB_SIZE = 28;
// At the default text size.
const LABEL_WIDTH = 72;

/**
 * A percentage on a gradient. The platform's slider handles touch and
 * accessibility but cannot draw a gradient, so it is transparent.
 */
export default function ColorSlider({
  label,
  value,
  gradientHexes,
  thumbHex,
  onChange,
}) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        color={colors.textSecondary}
        style={{minWidth: LABEL_WIDTH * fontScale}}
        variant="footnote">
        {label}
      </AppText>
      <View style={styles.control}>
        <LinearGradient
          colors={gradientHexes}
          end={{x: 1, y: 0}}
          start={{x: 0, y: 0}}
          style={styles.track}>
          <View style={styles.hairline} />
        </LinearGradient>
        <View style={styles.thumbRange}>
          <View
            style={[
              styles.thumb,
              {backgroundColor: thumbHex, left: `${value}%`},
            ]}
          />
        </View>
        <Slider
          accessibilityLabel={label}
          aria-valuenow={value}
          maximumTrackTintColor={colors.transparent}
          maximumValue={100}
          minimumTrackTintColor={colors.transparent}
          onValueChange={onChange}
          step={1}
          style={styles.slider}
          tapToSeek
          thumbTintColor={colors.transparent}
          value={value}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: spacing.xs},
  control: {flex: 1, height: sizes.touchTarget, justifyContent: 'center'},
  track: {borderRadius: radii.full, height: spacing.sm},
  hairline: {
    borderColor: colors.swatchHairline,
    borderRadius: radii.full,
    borderWidth: 1,
    flex: 1,
  },
  thumbRange: {
    height: THUMB_SIZE,
    left: 0,
    position: 'absolute',
    right: THUMB_SIZE,
  },
  thumb: {
    borderColor: colors.surface,
    borderRadius: radii.full,
    borderWidth: 3,
    boxShadow: `0 0.5px 2.5px ${colors.scrim}`,
    height: THUMB_SIZE,
    width: THUMB_SIZE,
  },
  // In a row, Android's thin native control stretches to the full touch target.
  slider: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    height: sizes.touchTarget,
  },
});
