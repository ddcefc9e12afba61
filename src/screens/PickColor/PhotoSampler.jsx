import {
  createFittedViewport,
  getPixelSize,
  mapPixelToPoint,
  transformViewport,
} from '@huelark/core/picker/viewport';
import {Canvas, Group, Image} from '@shopify/react-native-skia';
import {useCallback, useEffect, useImperativeHandle, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useDerivedValue, useSharedValue} from 'react-native-reanimated';

import Loupe from './Loupe';
import usePhotoGestures from './usePhotoGestures';

/**
 * A zoomable photo with a loupe at `sample.pixel`. It calls
 * `onSample(bitmap, pixel)`, and `ref` has `zoomBy(zoomFactor)`.
 */
export default function PhotoSampler({ref, photo, sample, viewSize, onSample}) {
  const {width, height} = photo.bitmap;
  const layout = useMemo(
    () => ({
      imageWidth: width,
      imageHeight: height,
      viewWidth: viewSize.width,
      viewHeight: viewSize.height,
    }),
    [height, viewSize, width],
  );
  const viewport = useSharedValue(createFittedViewport(layout));
  const pixel = useSharedValue(sample.pixel);
  const onPick = useCallback(
    nextPixel => onSample(photo.bitmap, nextPixel),
    [onSample, photo],
  );
  const gesture = usePhotoGestures({layout, viewport, pixel, onPick});

  useEffect(() => {
    viewport.set(createFittedViewport(layout));
  }, [layout, viewport]);

  const imageTransform = useDerivedValue(() => {
    const {x, y, zoom} = viewport.get();
    return [
      {translateX: x},
      {translateY: y},
      {scale: getPixelSize(zoom, layout)},
    ];
  });
  const point = useDerivedValue(() =>
    mapPixelToPoint(pixel.get(), viewport.get(), layout),
  );

  // Also centers the picked point, so that one finger can reach the whole photo.
  function zoomBy(zoomFactor) {
    const from = mapPixelToPoint(pixel.get(), viewport.get(), layout);
    const to = {x: viewSize.width / 2, y: viewSize.height / 2};
    viewport.set(
      transformViewport(viewport.get(), {from, to, zoomFactor}, layout),
    );
  }

  useImperativeHandle(ref, () => ({zoomBy}));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        aria-label="Your photo"
        role="img"
        style={StyleSheet.absoluteFill}>
        <Canvas colorSpace="srgb" style={styles.canvas}>
          <Group transform={imageTransform}>
            <Image height={height} image={photo.image} width={width} />
          </Group>
          <Loupe
            colorHex={sample.colorHex}
            image={photo.image}
            layout={layout}
            pixel={pixel}
            point={point}
          />
        </Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: {flex: 1},
});
