import {
  createScheme,
  GRAY_NOTE,
  listSchemeGroups,
} from '@huelark/core/color/scheme';
import {StyleSheet, View} from 'react-native';

import ColorLinks from './ColorLinks';
import AppText from '../../components/AppText';
import TextButton from '../../components/TextButton';
import {colors, radii, spacing} from '../../theme/theme';

export default function SchemePanel({baseHex, onShopColors}) {
  const scheme = createScheme(baseHex);

  return (
    <View>
      {listSchemeGroups(scheme).map(group => (
        <View key={group.title} style={styles.group} testID={group.title}>
          <View style={styles.titleRow}>
            <View style={styles.titles}>
              <AppText role="heading" variant="bodyStrong">
                {group.title}
              </AppText>
              <AppText variant="caption">{group.subtitle}</AppText>
            </View>
            <TextButton
              aria-label={`Shop group: ${group.title}`}
              label="Shop group"
              onPress={() => onShopColors(group.colors)}
            />
          </View>
          <ColorLinks colorHexes={group.colors} onShopColors={onShopColors} />
        </View>
      ))}
      {scheme.isGray && (
        <View style={styles.note}>
          <AppText color={colors.textSecondary} variant="footnote">
            {GRAY_NOTE}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    gap: spacing.xs,
    paddingBottom: spacing.md,
    paddingTop: spacing.sm,
  },
  titleRow: {alignItems: 'center', flexDirection: 'row', gap: spacing.sm},
  titles: {flex: 1},
  note: {
    backgroundColor: colors.tile,
    borderRadius: radii.control,
    padding: spacing.sm,
  },
});
