import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import {useRef} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import PhotoSampler from './PhotoSampler';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import PhotoSourceNotice from '../../components/PhotoSourceNotice';
import useLayoutSize from '../../components/useLayoutSize';
import {colors, radii, spacing} from '../../theme/theme';

const ZOOM_STEP = 2;

export default function PhotoTab({photoSource, sampledPhoto}) {
  const {errorCode, clearError, choosePhoto, openCamera} = photoSource;
  const {isLoading, photo, sample, samplePixel} = sampledPhoto;
  const [viewSize, handleLayout] = useLayoutSize();
  const samplerRef = useRef(null);

  const tools = [
    {icon: Images, label: 'Choose photo', onPress: choosePhoto},
    {icon: Camera, label: 'Take photo', onPress: openCamera},
    {
      icon: ZoomOut,
      label: 'Zoom out',
      onPress: () => samplerRef.current?.zoomBy(1 / ZOOM_STEP),
    },
    {
      icon: ZoomIn,
      label: 'Zoom in',
      onPress: () => samplerRef.current?.zoomBy(ZOOM_STEP),
    },
  ];

  return (
    <View style={styles.tab}>
      <View onLayout={handleLayout} style={styles.frame} testID="photo-frame">
        {isLoading && (
          <ActivityIndicator
            accessibilityLabel="Opening photo"
            accessible
            color={colors.accent}
          />
        )}
        {!isLoading && viewSize && (
          <PhotoSampler
            onSample={samplePixel}
            photo={photo}
            ref={samplerRef}
            sample={sample}
            viewSize={viewSize}
          />
        )}
      </View>
      <AppText style={styles.hint} variant="caption">
        Tap to pick, pinch to zoom and move
      </AppText>
      <View style={styles.toolbar}>
        {tools.map(tool => (
          <IconButton {...tool} disabled={isLoading} key={tool.label} />
        ))}
      </View>
      {errorCode && (
        <View style={styles.notice}>
          <PhotoSourceNotice errorCode={errorCode} onDismiss={clearError} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {flex: 1, marginHorizontal: spacing.md, marginTop: spacing.sm},
  frame: {
    backgroundColor: colors.tile,
    borderRadius: radii.control,
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  hint: {marginTop: spacing.xs, textAlign: 'center'},
  toolbar: {flexDirection: 'row', justifyContent: 'space-evenly'},
  notice: {left: 0, position: 'absolute', right: 0, top: 0},
});
