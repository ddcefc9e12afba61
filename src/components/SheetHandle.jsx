import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../theme/theme';

export default function SheetHandle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.controlBorder,
    borderRadius: radii.full,
    height: 4,
    marginVertical: spacing.xs,
    width: 36,
  },
});
