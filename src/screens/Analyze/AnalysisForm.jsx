import {CONSENT_NOTE, SUBJECTS} from '@huelark/core/analysis/text';
import {MAX_LABEL_LENGTH} from '@huelark/core/profiles/thunks';
import Lock from 'lucide-react-native/icons/lock';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import AnalysisIntro from './AnalysisIntro';
import LightingTips from './LightingTips';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import ModalFooter from '../../components/ModalFooter';
import PhotoSourceNotice from '../../components/PhotoSourceNotice';
import SegmentedControl from '../../components/SegmentedControl';
import TextField from '../../components/TextField';
import {colors, spacing} from '../../theme/theme';

export default function AnalysisForm({
  person,
  onPersonChange,
  photoButtons,
  photoErrorCode,
}) {
  const scrollRef = useRef(null);

  useEffect(() => {
    if (photoErrorCode) {
      scrollRef.current.scrollTo({y: 0});
    }
  }, [photoErrorCode]);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={spacing.md}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        ref={scrollRef}>
        {photoErrorCode ? (
          <PhotoSourceNotice errorCode={photoErrorCode} />
        ) : (
          <AnalysisIntro subject={person.subject} />
        )}
        <View style={styles.field}>
          <AppText variant="label">Who is it for?</AppText>
          <SegmentedControl
            label="Who is it for?"
            onSelect={subject => onPersonChange({...person, subject})}
            options={SUBJECTS}
            role="radiogroup"
            selectedSlug={person.subject}
          />
        </View>
        <View style={styles.field}>
          <AppText aria-hidden variant="label">
            Name <AppText variant="footnote">(optional)</AppText>
          </AppText>
          <TextField
            autoCapitalize="words"
            autoCorrect={false}
            enterKeyHint="done"
            label="Name (optional)"
            maxLength={MAX_LABEL_LENGTH}
            onChangeText={label => onPersonChange({...person, label})}
            placeholder="Shown in Profiles"
            value={person.label}
          />
        </View>
        <LightingTips />
      </KeyboardAwareScrollView>
      <ModalFooter>
        <View style={styles.consent}>
          <Icon color={colors.caption} icon={Lock} size={16} />
          <AppText style={styles.consentText} variant="caption">
            {CONSENT_NOTE}
          </AppText>
        </View>
        {photoButtons}
      </ModalFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.md},
  field: {gap: spacing.xs},
  consent: {flexDirection: 'row', gap: spacing.xs},
  consentText: {flex: 1},
});
