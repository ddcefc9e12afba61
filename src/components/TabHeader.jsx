import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import AppText from './AppText';
import Touchable from './Touchable';
import {colors, sizes, spacing} from '../theme/theme';

/**
 * The top bar of a tab, including the status bar inset. `logoAccessory` sits
 * beside the logo, `actions` at the right edge, and `children` below the row.
 */
export default function TabHeader({
  onLogoPress,
  logoAccessory,
  actions,
  children,
}) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, {paddingTop: insets.top}]}>
      <View style={styles.row}>
        <Touchable
          aria-label="Huelark, scroll to top"
          onPress={onLogoPress}
          style={styles.logo}>
          <AppText allowFontScaling={false} variant="logo">
            huelark
          </AppText>
        </Touchable>
        {logoAccessory}
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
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
    minHeight: sizes.header,
    paddingHorizontal: spacing.md,
  },
  logo: {justifyContent: 'center', minHeight: sizes.touchTarget},
  actions: {alignItems: 'center', flexDirection: 'row', marginLeft: 'auto'},
});
