import {getColorName} from '@huelark/core/color/names';
import {StyleSheet, View} from 'react-native';

import Swatch from '../../components/Swatch';
import Touchable from '../../components/Touchable';
import {spacing} from '../../theme/theme';

/** A row of dots, each of which shops its color. */
export default function ColorLinks({colorHexes, onShopColors, style}) {
  return (
    <View style={[styles.row, style]}>
      {colorHexes.map((colorHex, index) => (
        <Touchable
          aria-label={`Shop ${getColorName(colorHex)}, ${colorHex}`}
          // Clamping repeats a shade near black and white.
          key={index}
          onPress={() => onShopColors([colorHex])}>
          <Swatch colorHex={colorHex} size={48} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
});
