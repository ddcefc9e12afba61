import {SEASONS} from '@huelark/core/analysis/text';
import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {colors, radii, spacing} from '../../theme/theme';

export default function SeasonOptions({selectedSlug, disabled, onSelect}) {
  return (
    <View style={styles.options}>
      {SEASONS.map(({slug, name, summary}) => {
        const isSelected = slug === selectedSlug;
        return (
          <Touchable
            aria-checked={isSelected}
            aria-label={`${name}, ${summary}`}
            disabled={disabled}
            key={slug}
            onPress={() => onSelect(slug)}
            role="radio"
            style={[styles.option, isSelected && styles.selected]}>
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
    // Four rows are then as tall as three rows of shades, and the sheet keeps its height.
    minHeight: 57.75,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
  },
  selected: {backgroundColor: colors.accentTint, borderColor: colors.accent},
  text: {flex: 1},
});
