import {StyleSheet, View} from 'react-native';

import Button from './Button';
import {spacing} from '../theme/theme';

/** The two ways to supply a photo, side by side. */
export default function PhotoButtons({
  cameraLabel = 'Take photo',
  disabled = false,
  onChoosePhoto,
  onOpenCamera,
}) {
  return (
    <View style={styles.row}>
      <Button
        disabled={disabled}
        label="Choose photo"
        onPress={onChoosePhoto}
        style={styles.button}
        variant="secondary"
      />
      <Button
        disabled={disabled}
        label={cameraLabel}
        onPress={onOpenCamera}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.xs},
  button: {flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs},
});
