import {SEASON_SAMPLES} from '@huelark/core/analysis/swatchOptions';
import {SEASONS} from '@huelark/core/analysis/text';
import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import ColorStrip from '../../components/ColorStrip';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {colors, radii, spacing} from '../../theme/theme';

export default function SeasonOptions({selectedSlug, onSelect}) {
  return (
    <View style={styles.options}>
      {SEASONS.map(({slug, name, summary}) => {
        const isSelected = slug === selectedSlug;
        return (
          <Touchable
            aria-checked={isSelected}
            aria-label={`${name}, ${summary}`}
            key={slug}
            onPress={() => onSelect(slug)}
            role="radio"
            style={[styles.option, isSelected && styles.selected]}>
            <ColorStrip
              colorHexes={SEASON_SAMPLES[slug]}
              style={styles.sample}
            />
            <View style={styles.text}>
              <AppText variant="bodyStrong">{name}</AppText>
              <AppText variant="caption">{summary}</AppText>
            </View>
            {isSelected && <Icon color={colors.accent} icon={Check} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: {gap: spacing.xs},
  option: {
    alignItems: 'center',
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
  },
  selected: {backgroundColor: colors.accentTint, borderColor: colors.accent},
  sample: {height: 34, width: 72},
  text: {flex: 1},
});
