import {ActivityIndicator, StyleSheet} from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import {colors, radii, sizes, spacing} from '../theme/theme';

const VARIANTS = {
  primary: {fill: colors.primary, content: colors.text},
  secondary: {
    fill: colors.surface,
    content: colors.text,
    border: colors.controlBorder,
  },
  destructive: {fill: colors.error, content: colors.surface},
};
const DISABLED = {fill: colors.divider, content: colors.caption};

/**
 * A full-size button. `variant` is `primary` (at most one a screen),
 * `secondary` or `destructive`; `fillColor` and `textColor` override it.
 */
export default function Button({
  label,
  variant = 'primary',
  icon,
  fillColor = VARIANTS[variant].fill,
  textColor = VARIANTS[variant].content,
  disabled = false,
  isBusy = false,
  style,
  ...props
}) {
  const {fill, content} = disabled
    ? DISABLED
    : {fill: fillColor, content: textColor};
  const borderColor = VARIANTS[variant].border ?? colors.transparent;

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, {backgroundColor: fill, borderColor}, style]}
      {...props}>
      {isBusy && <ActivityIndicator aria-hidden color={content} />}
      {icon && !isBusy && <Icon color={content} icon={icon} size={20} />}
      <AppText color={content} style={styles.label} variant="button">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: {flexShrink: 1, textAlign: 'center'},
});
