import {describeProgress} from '@huelark/core/analysis/text';
import {ScrollView, StyleSheet, View} from 'react-native';

import FaceRing from './FaceRing';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ModalFooter from '../../components/ModalFooter';
import useAnnouncement from '../../components/useAnnouncement';
import {colors, radii, spacing} from '../../theme/theme';

export default function AnalysisProgress({job, onCancel}) {
  const {percent, title, message} = describeProgress(job);
  useAnnouncement(title);

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <FaceRing isSpinning size={132} />
        <AppText
          aria-live="polite"
          role="heading"
          style={styles.title}
          variant="heading">
          {title}
        </AppText>
        <AppText color={colors.textSecondary} style={styles.message}>
          {message}
        </AppText>
        <View
          accessible
          aria-label="Upload"
          aria-valuemax={100}
          aria-valuemin={0}
          aria-valuenow={percent}
          role="progressbar"
          style={styles.track}>
          <View style={[styles.bar, {width: `${percent}%`}]} />
        </View>
      </ScrollView>
      <ModalFooter>
        <Button label="Cancel" onPress={onCancel} variant="secondary" />
      </ModalFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xl,
  },
  title: {marginTop: spacing.xl, textAlign: 'center'},
  message: {fontVariant: ['tabular-nums'], marginTop: spacing.xxs},
  track: {
    backgroundColor: colors.divider,
    borderRadius: radii.full,
    height: spacing.xxs,
    marginTop: spacing.lg,
    overflow: 'hidden',
    width: 180,
  },
  bar: {backgroundColor: colors.accent, flex: 1},
});
