import {useImperativeHandle, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {
  Camera as VisionCamera,
  CommonResolutions,
  usePhotoOutput,
} from 'react-native-vision-camera';

// Photos are downscaled to 1024 px, so a larger capture only costs time and memory.
const PHOTO_OUTPUT_OPTIONS = {
  targetResolution: CommonResolutions.FHD_4_3,
  containerFormat: 'jpeg',
};

// A flash changes the colors that the photo is taken to measure.
const CAPTURE_SETTINGS = {flashMode: 'off'};

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function getIsInBackground() {
  return AppState.currentState === 'background';
}

/**
 * A live preview whose ref takes photos. A photo matches the preview: portrait
 * however the phone is held, and mirrored for the front camera.
 */
export default function Camera({
  ref,
  facing,
  isActive,
  style,
  onReady,
  onError,
}) {
  const photoOutput = usePhotoOutput(PHOTO_OUTPUT_OPTIONS);
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    getIsInBackground,
  );

  useImperativeHandle(
    ref,
    () => ({
      async takePhoto() {
        const {filePath} = await photoOutput.capturePhotoToFile(
          CAPTURE_SETTINGS,
          {},
        );
        return {uri: `file://${filePath}`};
      },
    }),
    [photoOutput],
  );

  return (
    <VisionCamera
      device={facing}
      outputs={[photoOutput]}
      isActive={isActive && !isInBackground}
      orientationSource="interface"
      mirrorMode="auto"
      resizeMode="cover"
      // Android's default SurfaceView ignores a parent's clipping and transforms.
      implementationMode="compatible"
      style={style}
      onStarted={onReady}
      onError={onError}
    />
  );
}
