import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import {colors, radii, spacing} from '../../theme/theme';

/** A short message inside a section, with its actions as `children`. */
export default function SectionNotice({title, message, children}) {
  return (
    <View style={styles.notice}>
      <View>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText color={colors.textSecondary} variant="footnote">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    backgroundColor: colors.tile,
    borderRadius: radii.control,
    gap: spacing.sm,
    marginBottom: spacing.xl,
    marginHorizontal: spacing.md,
    padding: spacing.md,
  },
});
