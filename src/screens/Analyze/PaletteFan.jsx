import {createPaletteFan} from '@huelark/core/theme/drawings';

import Drawing from '../../components/Drawing';
import useIsShortScreen from '../../components/useIsShortScreen';

const HEIGHT = 128;
const SHORT_SCREEN_HEIGHT = 72;

export default function PaletteFan({colorHexes, skinHex}) {
  const isShortScreen = useIsShortScreen();

  return (
    <Drawing
      drawing={createPaletteFan(colorHexes, skinHex)}
      height={isShortScreen ? SHORT_SCREEN_HEIGHT : HEIGHT}
      width="100%"
    />
  );
}
