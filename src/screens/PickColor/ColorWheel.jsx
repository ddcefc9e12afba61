import {convertHsvToHex, HUE_STOPS} from '@huelark/core/picker/hsv';
import {
  applyWheelPoint,
  createWheelLayout,
  getRingPoint,
  getSquarePoint,
  getWheelRegion,
} from '@huelark/core/picker/wheelGeometry';
import {
  Canvas,
  Circle,
  LinearGradient,
  RoundedRect,
  SweepGradient,
} from '@shopify/react-native-skia';
import {memo, useCallback, useMemo} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {useDerivedValue, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import WheelThumb from './WheelThumb';
import {useServices} from '../../services/ServicesContext';
import {colors, radii} from '../../theme/theme';

const WHITE = '#FFFFFF';
const SHADE_GRADIENT = ['#00000000', '#000000'];
// A sweep starts at 3 o'clock, and hue 0 is at the top.
const SWEEP_TRANSFORM = [{rotate: -Math.PI / 2}];

/** A hue ring around a saturation/brightness square, run on the UI thread. */
function ColorWheel({size, sharedHsv, onChange}) {
  const {haptics} = useServices();
  const layout = useMemo(() => createWheelLayout(size), [size]);
  const region = useSharedValue('ring');

  const hueHex = useDerivedValue(() =>
    convertHsvToHex({...sharedHsv.get(), saturation: 100, brightness: 100}),
  );
  const colorHex = useDerivedValue(() => convertHsvToHex(sharedHsv.get()));
  const tintGradient = useDerivedValue(() => [WHITE, hueHex.get()]);
  const ringPoint = useDerivedValue(() =>
    getRingPoint(sharedHsv.get(), layout),
  );
  const squarePoint = useDerivedValue(() =>
    getSquarePoint(sharedHsv.get(), layout),
  );

  const handleTouchDown = useCallback(() => {
    Keyboard.dismiss();
    haptics.playImpact();
  }, [haptics]);

  const gesture = useMemo(() => {
    function moveThumb(point) {
      'worklet';
      const hsv = applyWheelPoint(sharedHsv.get(), region.get(), point, layout);
      sharedHsv.set(hsv);
      scheduleOnRN(onChange, hsv);
    }

    return Gesture.Pan()
      .withTestId('wheel-pan')
      .minDistance(0)
      .maxPointers(1)
      .onBegin(point => {
        'worklet';
        region.set(getWheelRegion(point, layout));
        moveThumb(point);
        scheduleOnRN(handleTouchDown);
      })
      .onUpdate(moveThumb);
  }, [handleTouchDown, layout, onChange, region, sharedHsv]);

  const {center, ringRadius, ringWidth, squareOffset, squareSize} = layout;
  const centerPoint = {x: center, y: center};
  const squareEnd = squareOffset + squareSize;
  const square = {
    x: squareOffset,
    y: squareOffset,
    width: squareSize,
    height: squareSize,
    r: radii.control,
  };

  return (
    <GestureDetector gesture={gesture}>
      <View style={[styles.wheel, {height: size, width: size}]} testID="wheel">
        {/* Gradients interpolate in the canvas's color space, as HSV does in sRGB. */}
        <Canvas colorSpace="srgb" style={styles.canvas}>
          <Circle
            c={centerPoint}
            r={ringRadius}
            strokeWidth={ringWidth}
            style="stroke">
            <SweepGradient
              c={centerPoint}
              colors={HUE_STOPS}
              origin={centerPoint}
              transform={SWEEP_TRANSFORM}
            />
          </Circle>
          <RoundedRect {...square}>
            <LinearGradient
              colors={tintGradient}
              end={{x: squareEnd, y: 0}}
              start={{x: squareOffset, y: 0}}
            />
          </RoundedRect>
          <RoundedRect {...square}>
            <LinearGradient
              colors={SHADE_GRADIENT}
              end={{x: 0, y: squareEnd}}
              start={{x: 0, y: squareOffset}}
            />
          </RoundedRect>
          <RoundedRect
            {...square}
            color={colors.swatchHairline}
            strokeWidth={1}
            style="stroke"
          />
          <WheelThumb
            center={ringPoint}
            colorHex={hueHex}
            radius={ringWidth / 2 + 2}
          />
          <WheelThumb
            center={squarePoint}
            colorHex={colorHex}
            radius={ringWidth / 4 + 5}
          />
        </Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Out of the flow, so that the wheel's size never feeds back into its area.
  wheel: {position: 'absolute'},
  canvas: {flex: 1},
});

export default memo(ColorWheel);
