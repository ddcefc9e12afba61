import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme/theme';

/** Two equal columns, shared by products and their skeletons. */
export default function GridRow({left, right}) {
  return (
    <View style={styles.row}>
      <View style={styles.cell}>{left}</View>
      <View style={styles.cell}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.md,
  },
  cell: {flex: 1},
});
