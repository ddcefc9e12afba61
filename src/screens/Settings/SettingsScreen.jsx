import {selectIsOnline} from '@huelark/core/connectivity/slice';
import {useScrollToTop} from '@react-navigation/native';
import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSelector} from 'react-redux';

import AboutSection from './AboutSection';
import FeedbackSection from './FeedbackSection';
import FilterSections from './FilterSections';
import PrivacySection from './PrivacySection';
import OfflineBanner from '../../components/OfflineBanner';
import ScreenTitle from '../../components/ScreenTitle';
import TabHeader from '../../components/TabHeader';
import {colors, sizes, spacing} from '../../theme/theme';

// Keeps the rest of the feedback field, its counter and its button above the keyboard.
const KEYBOARD_CLEARANCE = 4 * sizes.button;

export default function SettingsScreen() {
  const isOnline = useSelector(selectIsOnline);
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  return (
    <View style={styles.screen}>
      <TabHeader onLogoPress={() => scrollRef.current.scrollTo({y: 0})} />
      {!isOnline && <OfflineBanner message="Changes are kept on this phone." />}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        ref={scrollRef}>
        <ScreenTitle title="Settings" />
        <View style={styles.sections}>
          <FilterSections isOnline={isOnline} />
          <FeedbackSection isOnline={isOnline} />
          <AboutSection />
          <PrivacySection />
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {backgroundColor: colors.surface, flex: 1},
  content: {paddingBottom: spacing.xl, paddingHorizontal: spacing.md},
  sections: {gap: spacing.xxl, marginTop: spacing.sm},
});
