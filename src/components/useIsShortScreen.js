import {useWindowDimensions} from 'react-native';

const MIN_TALL_SCREEN_HEIGHT = 640;

/** True where decoration would push a screen's main action out of the viewport. */
export default function useIsShortScreen() {
  return useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT;
}
