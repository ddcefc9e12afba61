import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import TextButton from './TextButton';
import {colors, radii, spacing} from '../theme/theme';

/** A problem that leaves the rest of the screen usable, with an optional action. */
export default function Notice({icon, title, message, actionLabel, onAction}) {
  return (
    <View aria-live="polite" role="alert" style={styles.notice}>
      <Icon icon={icon} size={20} />
      <View style={styles.content}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText color={colors.textSecondary} variant="footnote">
          {message}
        </AppText>
        {actionLabel && (
          <TextButton
            label={actionLabel}
            onPress={onAction}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
  },
  content: {flex: 1, gap: 2},
  action: {alignSelf: 'flex-start', marginBottom: -spacing.sm},
});
