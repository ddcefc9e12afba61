import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import Button from './Button';
import Sheet from './Sheet';
import {colors, spacing} from '../theme/theme';

/**
 * Asks before an action that cannot be undone. `ref` must be a ref object; open
 * the sheet with `ref.current.open()`. `onConfirm` runs after it has closed.
 */
export default function ConfirmSheet({
  ref,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
}) {
  return (
    <Sheet ref={ref} title={title}>
      <AppText color={colors.textSecondary}>{message}</AppText>
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          onPress={() => ref.current.close(onConfirm)}
          variant="destructive"
        />
        <Button
          label={cancelLabel}
          onPress={() => ref.current.close()}
          variant="secondary"
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: {gap: spacing.xs, marginTop: spacing.lg},
});
