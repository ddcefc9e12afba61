import {Easing} from 'react-native-reanimated';

import SheetBackdrop from './SheetBackdrop';
import {colors, durationsMs, radii} from '../theme/theme';

/** The look and motion of every `@gorhom/bottom-sheet` in the app. */
export const SHEET_PROPS = {
  // The default, one adjustable element, hides the sheet's controls from VoiceOver.
  accessible: false,
  accessibilityLabel: null,
  accessibilityRole: null,
  animationConfigs: {
    duration: durationsMs.sheet,
    easing: Easing.out(Easing.cubic),
  },
  backdropComponent: SheetBackdrop,
  backgroundComponent: null,
  enablePanDownToClose: true,
  style: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
};
