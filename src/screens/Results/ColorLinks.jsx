import {getColorName} from '@huelark/core/color/names';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Swatch from '../../components/Swatch';
import Touchable from '../../components/Touchable';
import {colors, spacing} from '../../theme/theme';

/** A row of up to five named dots, each of which shops its color. */
export default function ColorLinks({colorHexes, onShopColors, style}) {
  return (
    <View style={[styles.row, style]}>
      {colorHexes.map((colorHex, index) => {
        const colorName = getColorName(colorHex);
        return (
          <Touchable
            aria-label={`Shop ${colorName}, ${colorHex}`}
            // Clamping repeats a shade near black and white.
            key={index}
            onPress={() => onShopColors([colorHex])}
            style={styles.link}>
            <Swatch colorHex={colorHex} size={50} />
            <AppText
              adjustsFontSizeToFit
              color={colors.textSecondary}
              // One line a word: a long word shrinks instead of breaking.
              numberOfLines={Math.min(2, colorName.split(' ').length)}
              style={styles.name}
              variant="swatchLabel">
              {colorName}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    marginHorizontal: -spacing.xs,
  },
  link: {alignItems: 'center', gap: spacing.xxs, width: '20%'},
  name: {textAlign: 'center'},
});
