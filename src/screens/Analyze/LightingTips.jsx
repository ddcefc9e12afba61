import {LIGHTING_TIPS} from '@huelark/core/analysis/text';
import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {colors, spacing} from '../../theme/theme';

export default function LightingTips() {
  return (
    <View style={styles.tips}>
      <AppText role="heading" variant="label">
        For the truest result
      </AppText>
      {LIGHTING_TIPS.map(tip => (
        <View key={tip} style={styles.tip}>
          <Icon color={colors.accent} icon={Check} size={18} />
          <AppText color={colors.textSecondary} style={styles.text}>
            {tip}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tips: {gap: spacing.xs},
  tip: {alignItems: 'center', flexDirection: 'row', gap: spacing.xs},
  text: {flexShrink: 1},
});
