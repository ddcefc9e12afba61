import {DefaultTheme} from '@react-navigation/native';

import {colors} from '../theme/theme';

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    background: colors.surface,
    border: colors.divider,
    card: colors.surface,
    primary: colors.accent,
    text: colors.text,
  },
};
