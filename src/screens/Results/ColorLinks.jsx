import {getColorName} from '@huelark/core/color/names';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Swatch from '../../components/Swatch';
import Touchable from '../../components/Touchable';
import {colors, spacing} from '../../theme/theme';

/** A row of named dots, each of which shops its color. */
export default function ColorLinks({
  colorHexes,
  columnCount = colorHexes.length,
  onShopColors,
  style,
}) {
  return (
    <View style={[styles.row, style]}>
      {colorHexes.map((colorHex, index) => {
        const colorName = getColorName(colorHex);
        const isOneWord = !colorName.includes(' ');
        return (
          <Touchable
            aria-label={`Shop ${colorName}, ${colorHex}`}
            // Clamping repeats a shade near black and white.
            key={index}
            onPress={() => onShopColors([colorHex])}
            style={[styles.link, {width: `${100 / columnCount}%`}]}>
            <Swatch colorHex={colorHex} size={50} />
            <AppText
              adjustsFontSizeToFit
              color={colors.textSecondary}
              // A long word shrinks instead of breaking.
              numberOfLines={isOneWord ? 1 : 2}
              style={[styles.name, !isOneWord && styles.wrappingName]}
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
  link: {alignItems: 'center', gap: spacing.xxs},
  name: {textAlign: 'center'},
  wrappingName: {paddingHorizontal: spacing.xxs},
});
