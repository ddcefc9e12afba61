import {PRIVACY_NOTES} from '@huelark/core/settings/privacyNote';
import Bug from 'lucide-react-native/icons/bug';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import Lock from 'lucide-react-native/icons/lock';
import {StyleSheet, View} from 'react-native';

import Section from './Section';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {colors, radii, spacing} from '../../theme/theme';

const NOTES = [
  {...PRIVACY_NOTES.account, icon: Lock},
  {...PRIVACY_NOTES.photos, icon: ImageOff},
  {...PRIVACY_NOTES.requests, icon: EyeOff},
  {
    title: 'Crash reports',
    text: 'They go to Firebase Crashlytics, without photos, colors or feedback.',
    icon: Bug,
  },
];

export default function PrivacySection() {
  return (
    <Section title="Privacy">
      <View style={styles.card}>
        {NOTES.map(({title, text, icon}) => (
          <View accessible key={title} style={styles.note}>
            <Icon icon={icon} size={20} />
            <View style={styles.text}>
              <AppText variant="label">{title}</AppText>
              <AppText color={colors.textSecondary} variant="footnote">
                {text}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.tile,
    borderRadius: radii.control,
    gap: spacing.md,
    padding: spacing.md,
  },
  note: {flexDirection: 'row', gap: spacing.sm},
  text: {flex: 1, gap: 2},
});
