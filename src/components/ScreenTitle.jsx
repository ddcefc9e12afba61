import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import {sizes, spacing} from '../theme/theme';

/** The title that opens a tab's content, with an optional `action`. */
export default function ScreenTitle({title, action, style}) {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" style={styles.title} variant="title">
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  title: {flex: 1},
});
