import Pipette from 'lucide-react-native/icons/pipette';
import {ActivityIndicator, ScrollView, StyleSheet, View} from 'react-native';

import PhotoSampler from './PhotoSampler';
import AppText from '../../components/AppText';
import PhotoSourceNotice from '../../components/PhotoSourceNotice';
import StateMessage from '../../components/StateMessage';
import TextButton from '../../components/TextButton';
import useLayoutSize from '../../components/useLayoutSize';
import {colors, radii, spacing} from '../../theme/theme';

export default function PhotoTab({photoSource, sampledPhoto}) {
  const {errorCode, choosePhoto, openCamera} = photoSource;
  const {isLoading, photo, sample, samplePixel} = sampledPhoto;
  const [viewSize, handleLayout] = useLayoutSize();
  const notice = errorCode && <PhotoSourceNotice errorCode={errorCode} />;

  if (isLoading) {
    return (
      <View style={[styles.frame, styles.loading]}>
        <ActivityIndicator aria-label="Opening photo" color={colors.accent} />
      </View>
    );
  }

  if (!photo) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        {notice}
        <StateMessage
          actionLabel="Choose photo"
          actionVariant="secondary"
          icon={Pipette}
          message="Tap any point in a photo to shop its color. The photo stays on your phone."
          onAction={choosePhoto}
          style={styles.emptyMessage}
          title="Match something you own">
          <TextButton label="Take photo" onPress={openCamera} />
        </StateMessage>
      </ScrollView>
    );
  }

  return (
    <View style={styles.tab}>
      {notice && <View style={styles.notice}>{notice}</View>}
      <View onLayout={handleLayout} style={styles.frame} testID="photo-frame">
        {viewSize && (
          <PhotoSampler
            onPick={samplePixel}
            photo={photo}
            sample={sample}
            viewSize={viewSize}
          />
        )}
      </View>
      <AppText style={styles.hint} variant="caption">
        Tap or drag to pick. Two fingers zoom and move.
      </AppText>
      <View style={styles.actions}>
        <TextButton label="Choose photo" onPress={choosePhoto} />
        <TextButton label="Take photo" onPress={openCamera} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: {flex: 1},
  notice: {marginHorizontal: spacing.md, marginTop: spacing.sm},
  frame: {
    backgroundColor: colors.tile,
    borderRadius: radii.control,
    flex: 1,
    marginHorizontal: spacing.md,
    marginTop: spacing.sm,
    overflow: 'hidden',
  },
  loading: {justifyContent: 'center', marginBottom: spacing.sm},
  emptyContent: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
  emptyMessage: {paddingHorizontal: 0, paddingVertical: spacing.xs},
  hint: {
    marginHorizontal: spacing.md,
    marginTop: spacing.xs,
    textAlign: 'center',
  },
  actions: {flexDirection: 'row', gap: spacing.xxl, justifyContent: 'center'},
});
