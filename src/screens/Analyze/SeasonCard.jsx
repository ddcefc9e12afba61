import {
  describeResult,
  formatSeason,
  SWATCHES,
} from '@huelark/core/analysis/text';
import {getColorName} from '@huelark/core/color/names';
import {StyleSheet, View} from 'react-native';

import PaletteFan from './PaletteFan';
import AppText from '../../components/AppText';
import Swatch from '../../components/Swatch';
import TextButton from '../../components/TextButton';
import useAnnouncement from '../../components/useAnnouncement';
import {colors, radii, spacing} from '../../theme/theme';

export default function SeasonCard({caption, result, onAdjust}) {
  const seasonName = formatSeason(result.subSeason);
  useAnnouncement(seasonName);

  return (
    <View style={styles.card}>
      <PaletteFan colorHexes={result.palette} skinHex={result.skinHex} />
      <View style={styles.summary}>
        <AppText numberOfLines={2} style={styles.centered} variant="overline">
          {caption}
        </AppText>
        <AppText role="heading" style={styles.centered} variant="title">
          {seasonName}
        </AppText>
        <AppText color={colors.textSecondary} style={styles.centered}>
          {describeResult(result)}
        </AppText>
      </View>
      <View style={styles.footer}>
        <View style={styles.swatches}>
          {SWATCHES.map(({field, name}) => (
            <View
              accessible
              aria-label={`${name}: ${getColorName(result[field])}`}
              key={field}
              role="img"
              style={styles.swatch}>
              <Swatch colorHex={result[field]} size={26} />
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
    paddingBottom: spacing.xxs,
  },
  summary: {alignSelf: 'center', maxWidth: 290, gap: spacing.xxs},
  centered: {textAlign: 'center'},
  footer: {
    alignItems: 'center',
    borderTopColor: colors.swatchHairline,
    borderTopWidth: 1,
    columnGap: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: spacing.xxs,
    paddingTop: spacing.xxs,
  },
  swatches: {
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    gap: 10,
    paddingVertical: spacing.xxs,
  },
  swatch: {alignItems: 'center', flexDirection: 'row', gap: spacing.xxs},
});
