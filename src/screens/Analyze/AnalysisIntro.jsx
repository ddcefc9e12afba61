import ScanFace from 'lucide-react-native/icons/scan-face';
import {StyleSheet, View} from 'react-native';

import PaletteRing from './PaletteRing';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {colors, radii, spacing} from '../../theme/theme';

const TITLES = {self: 'Find your colors', friend: 'Find their colors'};

export default function AnalysisIntro({subject}) {
  return (
    <View style={styles.card}>
      <PaletteRing size={104}>
        <Icon icon={ScanFace} size={34} />
      </PaletteRing>
      <AppText role="heading" style={styles.title} variant="title">
        {TITLES[subject]}
      </AppText>
      <AppText color={colors.textSecondary} style={styles.message}>
        One photo gives a season and 12 colors that suit the skin, hair and
        eyes.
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
  title: {marginTop: spacing.sm, textAlign: 'center'},
  message: {marginTop: spacing.xxs, maxWidth: 290, textAlign: 'center'},
});
