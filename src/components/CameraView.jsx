import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import {useRef, useState} from 'react';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import AppText from './AppText';
import IconButton from './IconButton';
import Touchable from './Touchable';
import useAndroidBack from './useAndroidBack';
import {useServices} from '../services/ServicesContext';
import {colors, radii, sizes, spacing} from '../theme/theme';

const SHUTTER_SIZE = 72;

/** A full-screen camera. `children` are drawn over the camera preview. */
export default function CameraView({
  initialFacing,
  hint,
  onCapture,
  onClose,
  onError,
  children,
}) {
  const {Camera, files, haptics} = useServices();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef(null);
  const [facing, setFacing] = useState(initialFacing);
  const [status, setStatus] = useState('starting');
  useAndroidBack(true, onClose);

  async function takePhoto() {
    setStatus('capturing');
    haptics.playImpact();
    try {
      const photo = await cameraRef.current.takePhoto();
      // The ref is null if the camera was closed during the capture.
      await (cameraRef.current
        ? onCapture(photo)
        : files.deleteFile(photo.uri));
    } catch (error) {
      if (cameraRef.current) {
        onError(error);
      }
    }
  }

  return (
    <View
      style={[
        styles.screen,
        {paddingBottom: insets.bottom, paddingTop: insets.top},
      ]}>
      <StatusBar barStyle="light-content" />
      <View style={styles.header}>
        <IconButton
          color={colors.surface}
          icon={X}
          label="Close camera"
          onPress={onClose}
        />
      </View>
      <View style={styles.viewfinder}>
        <Camera
          facing={facing}
          isActive
          onError={onError}
          onReady={() => setStatus('ready')}
          ref={cameraRef}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </View>
      <AppText color={colors.surface} style={styles.hint}>
        {hint}
      </AppText>
      <View style={styles.controls}>
        <View style={styles.spacer} />
        <Touchable
          aria-label="Take photo"
          disabled={status !== 'ready'}
          onPress={takePhoto}
          style={[styles.shutter, status !== 'ready' && styles.disabled]}>
          <View style={styles.shutterCenter} />
        </Touchable>
        <IconButton
          color={colors.surface}
          disabled={status === 'capturing'}
          icon={SwitchCamera}
          label="Switch camera"
          onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {backgroundColor: colors.text, flex: 1},
  header: {padding: spacing.xxs},
  viewfinder: {flex: 1, overflow: 'hidden'},
  hint: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    textAlign: 'center',
  },
  controls: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: spacing.md,
  },
  spacer: {width: sizes.touchTarget},
  shutter: {
    borderColor: colors.surface,
    borderRadius: radii.full,
    borderWidth: 3,
    height: SHUTTER_SIZE,
    padding: spacing.xxs,
    width: SHUTTER_SIZE,
  },
  shutterCenter: {
    backgroundColor: colors.surface,
    borderRadius: radii.full,
    flex: 1,
  },
  disabled: {opacity: 0.4},
});
