import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import TextButton from './TextButton';
import useAnnouncement from './useAnnouncement';
import {colors, radii, spacing} from '../theme/theme';

/** A problem that leaves the rest of the screen usable, with an optional action. */
export default function Notice({
  icon,
  title,
  message,
  actionLabel,
  onAction,
  onDismiss,
}) {
  useAnnouncement(`${title}. ${message}`);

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
      {onDismiss && (
        <IconButton
          icon={X}
          label="Dismiss"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
  },
  dismiss: {margin: -spacing.sm},
  content: {flex: 1, gap: 2},
  action: {
    alignItems: 'flex-start',
    alignSelf: 'flex-start',
    marginBottom: -spacing.sm,
  },
});
