import {useState} from 'react';
import {Platform, StyleSheet, TextInput} from 'react-native';

import {
  colors,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  textStyles,
} from '../theme/theme';

// Android would use it as an opaque highlight, and takes the accent from its theme.
const SELECTION_COLOR = Platform.select({ios: colors.accent});

/** A bordered text input. `label` is spoken; the caller draws a visible one. */
export default function TextField({
  label,
  hasError = false,
  onBlur,
  style,
  ...props
}) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onBlur={handleBlur}
      onFocus={() => setIsFocused(true)}
      placeholderTextColor={colors.caption}
      selectionColor={SELECTION_COLOR}
      style={[
        styles.field,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // A line height pushes the text of a single-line input off center on iOS.
  field: {
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    borderWidth: 1,
    color: colors.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.button.fontSize,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.error},
});
