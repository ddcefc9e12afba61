import {StyleSheet} from 'react-native';

import AppText from './AppText';
import Touchable from './Touchable';
import {colors, sizes} from '../theme/theme';

/** A secondary action drawn as accent text, with a full-size touch target. */
export default function TextButton({
  label,
  color = colors.accent,
  style,
  ...props
}) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <AppText color={color} variant="label">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
});
