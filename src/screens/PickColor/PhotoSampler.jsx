import {
  createFittedViewport,
  getPixelSize,
  mapPixelToPoint,
  transformViewport,
} from '@huelark/core/picker/viewport';
import {Canvas, Group, Image} from '@shopify/react-native-skia';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useEffect, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useDerivedValue, useSharedValue} from 'react-native-reanimated';

import Loupe from './Loupe';
import usePhotoGestures from './usePhotoGestures';
import IconButton from '../../components/IconButton';
import {colors, radii, spacing} from '../../theme/theme';

const ZOOM_STEP = 2;

/** A zoomable photo with a loupe at `sample.pixel`. `onPick` receives a pixel. */
export default function PhotoSampler({photo, sample, viewSize, onPick}) {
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

  return (
    <>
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
      <View style={styles.zoomButtons}>
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          icon={ZoomIn}
          label="Zoom in"
          onPress={() => zoomBy(ZOOM_STEP)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  canvas: {flex: 1},
  zoomButtons: {
    backgroundColor: colors.surface,
    borderColor: colors.swatchHairline,
    borderRadius: radii.full,
    borderWidth: 1,
    bottom: spacing.xs,
    flexDirection: 'row',
    position: 'absolute',
    right: spacing.xs,
  },
});
