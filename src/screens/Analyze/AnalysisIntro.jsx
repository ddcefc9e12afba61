import {INTRO_MESSAGE, INTRO_TITLES} from '@huelark/core/analysis/text';
import {StyleSheet, View} from 'react-native';

import FaceRing from './FaceRing';
import AppText from '../../components/AppText';
import useIsShortScreen from '../../components/useIsShortScreen';
import {colors, radii, spacing} from '../../theme/theme';

export default function AnalysisIntro({subject}) {
  const isShortScreen = useIsShortScreen();

  return (
    <View style={[styles.card, isShortScreen && styles.short]}>
      {!isShortScreen && <FaceRing size={104} />}
      <AppText role="heading" style={styles.title} variant="title">
        {INTRO_TITLES[subject]}
      </AppText>
      <AppText color={colors.textSecondary} style={styles.message}>
        {INTRO_MESSAGE}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    backgroundColor: colors.tile,
    borderRadius: radii.control,
    padding: spacing.lg,
  },
  short: {
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
    paddingTop: 0,
  },
  title: {marginTop: spacing.sm, textAlign: 'center'},
  message: {marginTop: spacing.xxs, maxWidth: 290, textAlign: 'center'},
});
