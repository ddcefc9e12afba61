import X from 'lucide-react-native/icons/x';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import AppText from './AppText';
import IconButton from './IconButton';
import {colors, sizes, spacing} from '../theme/theme';

/** The top bar of a modal route. `action` is an `IconButton` at the right. */
export default function ModalHeader({title, subtitle, onClose, action}) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, {paddingTop: insets.top}]}>
      <View style={styles.row}>
        <IconButton icon={X} label="Close" onPress={onClose} />
        <View style={styles.titles}>
          <AppText numberOfLines={1} role="heading" variant="button">
            {title}
          </AppText>
          {subtitle ? (
            <AppText numberOfLines={1} variant="caption">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <View style={styles.action}>{action}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    backgroundColor: colors.surface,
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
  },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xxs,
    minHeight: sizes.header + spacing.xxs,
    paddingHorizontal: spacing.xxs,
  },
  titles: {alignItems: 'center', flex: 1},
  action: {minWidth: sizes.touchTarget},
});
