import {StyleSheet, View} from 'react-native';

import AppText from './AppText';
import Button from './Button';
import StateDrawing from './StateDrawing';
import useIsShortScreen from './useIsShortScreen';
import {colors, spacing} from '../theme/theme';

/**
 * An empty or error state: a drawing, the cause and one action. `icon` and
 * `colorHexes` go to `StateDrawing`; `children` follow the action.
 */
export default function StateMessage({
  icon,
  colorHexes,
  title,
  message,
  actionLabel,
  actionVariant = 'primary',
  onAction,
  children,
  style,
}) {
  const isShortScreen = useIsShortScreen();

  return (
    <View style={[styles.container, isShortScreen && styles.short, style]}>
      <StateDrawing
        colorHexes={colorHexes}
        icon={icon}
        scale={isShortScreen ? 0.7 : 1}
      />
      <AppText role="heading" style={styles.title} variant="heading">
        {title}
      </AppText>
      <AppText color={colors.textSecondary} style={styles.message}>
        {message}
      </AppText>
      {actionLabel && (
        <Button
          label={actionLabel}
          onPress={onAction}
          style={styles.action}
          variant={actionVariant}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  short: {paddingHorizontal: spacing.md, paddingVertical: spacing.sm},
  title: {marginTop: spacing.md, textAlign: 'center'},
  message: {marginTop: spacing.xs, maxWidth: 300, textAlign: 'center'},
  action: {marginTop: spacing.xl, minWidth: 200},
});
