import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import {colors, radii, sizes, spacing} from '../theme/theme';

/** A selectable option. The touch target is taller than the visible outline. */
export default function Chip({
  label,
  isSelected = false,
  trailingIcon,
  ...props
}) {
  const contentColor = isSelected ? colors.accent : colors.text;

  return (
    <Touchable aria-selected={isSelected} style={styles.target} {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText color={contentColor} variant="chip">
          {label}
        </AppText>
        {trailingIcon && (
          <Icon color={contentColor} icon={trailingIcon} size={16} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {justifyContent: 'center', minHeight: sizes.touchTarget},
  chip: {
    alignItems: 'center',
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.xxs,
    justifyContent: 'center',
    minHeight: 34,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  selected: {backgroundColor: colors.accentTint, borderColor: colors.accent},
});
