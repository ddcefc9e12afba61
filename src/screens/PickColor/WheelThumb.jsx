import {Circle, Shadow} from '@shopify/react-native-skia';

import {colors} from '../../theme/theme';

const RIM_WIDTH = 3;

/** A Skia drawing. `center` and `colorHex` are shared values. */
export default function WheelThumb({center, radius, colorHex}) {
  return (
    <>
      <Circle c={center} color={colors.surface} r={radius}>
        <Shadow blur={1.2} color={colors.scrim} dx={0} dy={0.5} />
      </Circle>
      <Circle c={center} color={colorHex} r={radius - RIM_WIDTH} />
    </>
  );
}
