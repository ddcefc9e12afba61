import {Text} from 'react-native';

import {MAX_FONT_SCALE, textStyles} from '../theme/theme';

/** Text in one of the theme's `textStyles`. `color` overrides the preset's. */
export default function AppText({variant = 'body', color, style, ...props}) {
  return (
    <Text
      // React Native maps `aria-live` for View, but not for Text.
      accessibilityLiveRegion={props['aria-live']}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], color && {color}, style]}
      {...props}
    />
  );
}
