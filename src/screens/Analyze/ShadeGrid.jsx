import {getTextColor} from '@huelark/core/color/contrast';
import Check from 'lucide-react-native/icons/check';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Swatch from '../../components/Swatch';
import Touchable from '../../components/Touchable';
import {colors, radii, spacing} from '../../theme/theme';

// The narrowest screen, at the default text size, on which four columns hold
// a name such as "Ultramarine" unbroken.
const FOUR_COLUMN_WIDTH = 350;

/** Named tiles of `shades`, each `{name, colorHex}`. `onSelect` makes them a choice. */
export default function ShadeGrid({shades, selectedHex, onSelect}) {
  const {width, fontScale} = useWindowDimensions();
  const columnCount = width / fontScale >= FOUR_COLUMN_WIDTH ? 4 : 3;
  const Cell = onSelect ? Touchable : View;

  return (
    <View style={styles.grid}>
      {shades.map(({name, colorHex}, index) => {
        const isSelected = colorHex === selectedHex;
        const roleProps = onSelect
          ? {
              role: 'radio',
              'aria-checked': isSelected,
              onPress: () => onSelect(colorHex),
            }
          : {role: 'img', accessible: true};
        return (
          <Cell
            aria-label={name}
            key={index}
            style={[styles.cell, {width: `${100 / columnCount}%`}]}
            {...roleProps}>
            <Swatch colorHex={colorHex} radius={radii.tile} style={styles.tile}>
              {isSelected && (
                <Icon color={getTextColor(colorHex)} icon={Check} />
              )}
            </Swatch>
            <AppText color={colors.textSecondary} variant="caption">
              {name}
            </AppText>
          </Cell>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -spacing.xxs,
    rowGap: spacing.xs,
  },
  cell: {gap: spacing.xxs, paddingHorizontal: spacing.xxs},
  tile: {height: 48},
});
