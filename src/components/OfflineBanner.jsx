import WifiOff from 'lucide-react-native/icons/wifi-off';
import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import useAnnouncement from './useAnnouncement';
import {colors, spacing} from '../theme/theme';

/** "Offline", followed by a `message` that says what it means on this screen. */
export default function OfflineBanner({message}) {
  useAnnouncement(`Offline. ${message}`);

  return (
    <View accessible aria-live="polite" role="alert" style={styles.banner}>
      <Icon color={colors.surface} icon={WifiOff} size={16} />
      <AppText color={colors.surface} variant="label">
        Offline
      </AppText>
      <AppText color={colors.divider} style={styles.message} variant="caption">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    backgroundColor: colors.text,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  message: {flex: 1},
});
