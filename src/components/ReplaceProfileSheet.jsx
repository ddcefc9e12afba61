import {selectProfiles} from '@huelark/core/profiles/slice';
import {
  describeProfile,
  REPLACE_PROFILE_TEXT,
} from '@huelark/core/profiles/text';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import AppText from './AppText';
import ColorStrip from './ColorStrip';
import Sheet from './Sheet';
import TextButton from './TextButton';
import {colors, spacing} from '../theme/theme';

/** Lists the profiles, oldest first. `ref` is a ref object for the `Sheet`. */
export default function ReplaceProfileSheet({ref, onReplace}) {
  const profiles = useSelector(selectProfiles);

  return (
    <Sheet ref={ref} title={REPLACE_PROFILE_TEXT.title}>
      <AppText color={colors.textSecondary} style={styles.message}>
        {REPLACE_PROFILE_TEXT.message}
      </AppText>
      {[...profiles].reverse().map(profile => (
        <View key={profile.id} style={styles.row}>
          <ColorStrip colorHexes={profile.palette} style={styles.strip} />
          <View style={styles.text}>
            <AppText numberOfLines={1} variant="bodyStrong">
              {profile.label}
            </AppText>
            <AppText variant="caption">{describeProfile(profile)}</AppText>
          </View>
          <TextButton
            aria-label={`Replace ${profile.label}`}
            label="Replace"
            onPress={() => ref.current.close(() => onReplace(profile))}
          />
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: {marginBottom: spacing.md},
  row: {
    alignItems: 'center',
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  strip: {height: 40, width: 60},
  text: {flex: 1},
});
