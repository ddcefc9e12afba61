import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import {spacing} from '../../theme/theme';

export default function Section({title, description, children}) {
  return (
    <View style={styles.section}>
      <View style={styles.titles}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {description && <AppText variant="footnote">{description}</AppText>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  titles: {gap: 2},
});
