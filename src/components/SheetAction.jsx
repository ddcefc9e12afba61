import {StyleSheet} from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import {colors, spacing} from '../theme/theme';

/** One row of a sheet's menu. `trailing` is drawn at the right edge. */
export default function SheetAction({icon, label, trailing, ...props}) {
  return (
    <Touchable style={styles.row} {...props}>
      {icon && <Icon icon={icon} />}
      <AppText style={styles.label} variant="bodyMedium">
        {label}
      </AppText>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 54,
  },
  label: {flex: 1},
});
