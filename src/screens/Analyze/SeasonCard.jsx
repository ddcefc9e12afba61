import {
  describeResult,
  formatSeason,
  SWATCHES,
} from '@huelark/core/analysis/text';
import {getColorName} from '@huelark/core/color/names';
import {StyleSheet, View} from 'react-native';

import PaletteRing from './PaletteRing';
import AppText from '../../components/AppText';
import Swatch from '../../components/Swatch';
import TextButton from '../../components/TextButton';
import {colors, radii, spacing} from '../../theme/theme';

export default function SeasonCard({caption, result, onAdjust}) {
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText numberOfLines={2} variant="overline">
            {caption}
          </AppText>
          <AppText role="heading" variant="title">
            {formatSeason(result.subSeason)}
          </AppText>
        </View>
        <PaletteRing colorHexes={result.palette} size={76}>
          <Swatch colorHex={result.skinHex} size={38} />
        </PaletteRing>
      </View>
      <AppText color={colors.textSecondary}>{describeResult(result)}</AppText>
      <View style={styles.footer}>
        <View style={styles.swatches}>
          {SWATCHES.map(({field, name}) => (
            <View
              accessible
              aria-label={`${name}: ${getColorName(result[field])}`}
              key={field}
              role="img"
              style={styles.swatch}>
              <Swatch colorHex={result[field]} size={28} />
              <AppText variant="chip">{name}</AppText>
            </View>
          ))}
        </View>
        <TextButton label="Adjust" onPress={onAdjust} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.tile,
    borderRadius: radii.control,
    gap: spacing.xs,
    padding: spacing.md,
    paddingBottom: spacing.xs,
  },
  header: {alignItems: 'center', flexDirection: 'row', gap: spacing.sm},
  titles: {flex: 1, gap: 2},
  footer: {
    alignItems: 'center',
    borderTopColor: colors.swatchHairline,
    borderTopWidth: 1,
    columnGap: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: spacing.xxs,
    paddingTop: spacing.xs,
  },
  swatches: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  swatch: {alignItems: 'center', flexDirection: 'row', gap: 6},
});
