import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import Touchable from './Touchable';
import {colors, radii, sizes} from '../theme/theme';

const TRACK_PADDING = 3;

/**
 * Chooses one of `options`, each `{slug, name}`. `role` is `tablist` when the
 * choice switches views, and `radiogroup` when it is a form value.
 */
export default function SegmentedControl({
  label,
  role = 'tablist',
  options,
  selectedSlug,
  onSelect,
  style,
}) {
  return (
    <View aria-label={label} role={role} style={[styles.track, style]}>
      {options.map(({slug, name}) => {
        const isSelected = slug === selectedSlug;
        const roleProps =
          role === 'tablist'
            ? {role: 'tab', 'aria-selected': isSelected}
            : {role: 'radio', 'aria-checked': isSelected};
        return (
          <Touchable
            key={slug}
            onPress={() => onSelect(slug)}
            style={styles.target}
            {...roleProps}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                adjustsFontSizeToFit
                color={isSelected ? colors.text : colors.textSecondary}
                numberOfLines={1}
                variant="label">
                {name}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: colors.tile,
    borderRadius: radii.control + TRACK_PADDING,
    flexDirection: 'row',
  },
  target: {flex: 1, minHeight: sizes.touchTarget, padding: TRACK_PADDING},
  segment: {
    alignItems: 'center',
    borderColor: colors.transparent,
    borderRadius: radii.control,
    borderWidth: 1,
    flexGrow: 1,
    justifyContent: 'center',
  },
  selected: {
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
  },
});
