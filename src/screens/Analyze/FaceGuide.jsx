import {StyleSheet, View} from 'react-native';
import Svg, {Ellipse, Path} from 'react-native-svg';

import useLayoutSize from '../../components/useLayoutSize';
import {colors} from '../../theme/theme';

const FACE_ASPECT_RATIO = 0.76;
// Leaves room around the oval, so that the hair is in the photo.
const MAX_WIDTH_FRACTION = 0.7;
const MAX_HEIGHT_FRACTION = 0.78;

function createOval({width, height}) {
  const ovalWidth = Math.min(
    width * MAX_WIDTH_FRACTION,
    height * MAX_HEIGHT_FRACTION * FACE_ASPECT_RATIO,
  );
  const rx = ovalWidth / 2;
  return {cx: width / 2, cy: height / 2, rx, ry: rx / FACE_ASPECT_RATIO};
}

function createMaskPath({width, height}, {cx, cy, rx, ry}) {
  const arc = `a${rx} ${ry} 0 1 0`;
  return `M0 0H${width}V${height}H0Z M${cx - rx} ${cy} ${arc} ${2 * rx} 0 ${arc} ${-2 * rx} 0Z`;
}

/** Dims the camera preview outside an oval. */
export default function FaceGuide() {
  const [size, handleLayout] = useLayoutSize();
  const oval = size && createOval(size);

  return (
    <View aria-hidden onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      {oval && (
        <Svg {...size}>
          <Path
            d={createMaskPath(size, oval)}
            fill={colors.scrim}
            fillRule="evenodd"
          />
          <Ellipse
            {...oval}
            fill="none"
            stroke={colors.surface}
            strokeWidth={2}
          />
        </Svg>
      )}
    </View>
  );
}
