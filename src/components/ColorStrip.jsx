import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../theme/theme';

/** `colorHexes` as equal stripes, outlined like a `Swatch`. `style` sets the size. */
export default function ColorStrip({colorHexes, style}) {
  return (
    <View style={[styles.strip, style]}>
      {colorHexes.map(colorHex => (
        <View
          key={colorHex}
          style={[styles.stripe, {backgroundColor: colorHex}]}
        />
      ))}
      <View style={[StyleSheet.absoluteFill, styles.outline]} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    borderRadius: radii.control,
    flexDirection: 'row',
    overflow: 'hidden',
  },
  stripe: {flex: 1},
  outline: {
    borderColor: colors.swatchHairline,
    borderRadius: radii.control,
    borderWidth: 1,
  },
});
