import {StyleSheet} from 'react-native';

import Icon from './Icon';
import Touchable from './Touchable';
import {colors, sizes} from '../theme/theme';

/** Shows a Lucide `icon`, or `children` for a drawn one. `label` is spoken. */
export default function IconButton({
  label,
  icon,
  color,
  disabled = false,
  children,
  style,
  ...props
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled, style]}
      {...props}>
      {icon ? <Icon color={color ?? colors.text} icon={icon} /> : children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  disabled: {opacity: 0.25},
});
