import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import TextButton from './TextButton';
import useAnnouncement from './useAnnouncement';
import {colors, radii, spacing} from '../theme/theme';

export default function Toast({message, action, onHide}) {
  useAnnouncement(message);

  function handleActionPress() {
    onHide();
    action.onPress();
  }

  return (
    <View aria-live="polite" role="alert" style={styles.toast}>
      <AppText color={colors.surface} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <TextButton
          color={colors.primary}
          label={action.label}
          onPress={handleActionPress}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignItems: 'center',
    alignSelf: 'stretch',
    backgroundColor: colors.text,
    borderRadius: radii.control,
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.md,
  },
  message: {flex: 1, paddingVertical: spacing.sm},
});
