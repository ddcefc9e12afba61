import {getColorName} from '@huelark/core/color/names';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Swatch from '../../components/Swatch';
import TextButton from '../../components/TextButton';
import {radii, spacing} from '../../theme/theme';

export default function SectionHeading({colorHex, onShowHarmonies}) {
  const colorName = getColorName(colorHex);

  return (
    <View style={styles.row}>
      <Swatch
        colorHex={colorHex}
        radius={radii.control}
        size={42}
        testID="section-swatch"
      />
      <View
        accessible
        aria-label={`${colorName}, ${colorHex}`}
        role="heading"
        style={styles.names}>
        <AppText variant="heading">{colorName}</AppText>
        <AppText variant="caption">{colorHex}</AppText>
      </View>
      <TextButton label="Harmonies" onPress={() => onShowHarmonies(colorHex)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
  },
  names: {flex: 1},
});
