import {StyleSheet} from 'react-native';

import {colors, radii, spacing} from '../../theme/theme';

/** The bordered list of rows that the stores, their skeleton and the links share. */
export const listStyles = StyleSheet.create({
  list: {
    borderColor: colors.divider,
    borderRadius: radii.control,
    borderWidth: 1,
    paddingHorizontal: spacing.md,
  },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 52,
    paddingVertical: spacing.xs,
  },
  divider: {borderTopColor: colors.divider, borderTopWidth: 1},
  label: {flex: 1},
  checkbox: {borderRadius: 6, height: 24, marginLeft: 'auto', width: 24},
});
