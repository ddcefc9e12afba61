import {StyleSheet, View} from 'react-native';

import {colors} from '../theme/theme';

/** Equal bands of `colorHexes`. `style` sets the height and the radius. */
export default function PaletteStrip({colorHexes, style}) {
  return (
    <View aria-hidden style={[styles.strip, style]}>
      {colorHexes.map(colorHex => (
        <View
          key={colorHex}
          style={[styles.band, {backgroundColor: colorHex}]}
        />
      ))}
      <View style={styles.hairline} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {flexDirection: 'row', overflow: 'hidden'},
  band: {flex: 1},
  hairline: {
    ...StyleSheet.absoluteFill,
    borderBottomColor: colors.swatchHairline,
    borderBottomWidth: 1,
  },
});
