import {
  getLoupeCenter,
  LOUPE_PIXEL_SIZE,
  LOUPE_RADIUS,
} from '@huelark/core/picker/loupe';
import {getSampleArea} from '@huelark/core/picker/sampling';
import {
  Circle,
  FilterMode,
  Group,
  Image,
  Rect,
  Shadow,
} from '@shopify/react-native-skia';
import {useDerivedValue} from 'react-native-reanimated';

import {colors} from '../../theme/theme';

const ORIGIN = {x: 0, y: 0};
const RIM_WIDTH = 2;
const COLOR_RING_WIDTH = 10;
const LENS_RADIUS = LOUPE_RADIUS - 2 * RIM_WIDTH - COLOR_RING_WIDTH;
const LENS_CLIP = {
  rect: {
    x: -LENS_RADIUS,
    y: -LENS_RADIUS,
    width: 2 * LENS_RADIUS,
    height: 2 * LENS_RADIUS,
  },
  rx: LENS_RADIUS,
  ry: LENS_RADIUS,
};
const MARKER_RADIUS = 7;
const NEAREST_SAMPLING = {filter: FilterMode.Nearest};
// White on dark is visible on any photo.
const OUTLINES = [
  {color: colors.scrim, width: 3.5},
  {color: colors.surface, width: 2},
];

/**
 * A Skia drawing: a marker at view `point`, and a lens that magnifies the area
 * sampled around `pixel`, ringed in its color. Both are shared values.
 */
export default function Loupe({image, layout, pixel, point, colorHex}) {
  const {imageWidth: width, imageHeight: height} = layout;

  const opacity = useDerivedValue(() => {
    const {x, y} = point.get();
    const overflow = Math.max(
      -x,
      -y,
      x - layout.viewWidth,
      y - layout.viewHeight,
    );
    return overflow > MARKER_RADIUS ? 0 : 1;
  });
  const lensTransform = useDerivedValue(() => {
    const {x, y} = getLoupeCenter(point.get(), layout);
    return [{translateX: x}, {translateY: y}];
  });
  const imageTransform = useDerivedValue(() => [
    {scale: LOUPE_PIXEL_SIZE},
    {translateX: -pixel.get().x - 0.5},
    {translateY: -pixel.get().y - 0.5},
  ]);
  const sampleArea = useDerivedValue(() =>
    getSampleArea(pixel.get(), {width, height}),
  );

  return (
    <Group opacity={opacity}>
      {OUTLINES.map(outline => (
        <Circle
          c={point}
          color={outline.color}
          key={outline.color}
          r={MARKER_RADIUS}
          strokeWidth={outline.width}
          style="stroke"
        />
      ))}
      <Group transform={lensTransform}>
        <Circle c={ORIGIN} color={colors.surface} r={LOUPE_RADIUS}>
          <Shadow blur={2.5} color={colors.scrim} dx={0} dy={1} />
        </Circle>
        <Circle
          c={ORIGIN}
          color={colorHex}
          r={LOUPE_RADIUS - RIM_WIDTH - COLOR_RING_WIDTH / 2}
          strokeWidth={COLOR_RING_WIDTH}
          style="stroke"
        />
        <Group clip={LENS_CLIP}>
          <Group transform={imageTransform}>
            <Image
              height={height}
              image={image}
              sampling={NEAREST_SAMPLING}
              width={width}
            />
            {OUTLINES.map(outline => (
              <Rect
                color={outline.color}
                key={outline.color}
                rect={sampleArea}
                strokeWidth={(outline.width - 1) / LOUPE_PIXEL_SIZE}
                style="stroke"
              />
            ))}
          </Group>
        </Group>
      </Group>
    </Group>
  );
}
