import {CONSENT_NOTE, SUBJECTS} from '@huelark/core/analysis/text';
import {selectProfiles} from '@huelark/core/profiles/slice';
import {
  MAX_LABEL_LENGTH,
  MAX_PROFILE_COUNT,
  PROFILE_LIMIT_MESSAGE,
} from '@huelark/core/profiles/thunks';
import Lock from 'lucide-react-native/icons/lock';
import Palette from 'lucide-react-native/icons/palette';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useSelector} from 'react-redux';

import AnalysisIntro from './AnalysisIntro';
import LightingTips from './LightingTips';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import ModalFooter from '../../components/ModalFooter';
import Notice from '../../components/Notice';
import PhotoSourceNotice from '../../components/PhotoSourceNotice';
import SegmentedControl from '../../components/SegmentedControl';
import TextField from '../../components/TextField';
import {colors, spacing} from '../../theme/theme';

const CAMERA_LABELS = {self: 'Take selfie', friend: 'Take photo'};

export default function AnalysisForm({
  person,
  onPersonChange,
  photoSource,
  isOnline,
}) {
  const {errorCode, choosePhoto, openCamera} = photoSource;
  const scrollRef = useRef(null);
  const isAtProfileLimit =
    useSelector(selectProfiles).length >= MAX_PROFILE_COUNT;

  useEffect(() => {
    if (errorCode) {
      scrollRef.current.scrollTo({y: 0});
    }
  }, [errorCode]);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={spacing.md}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        ref={scrollRef}>
        {errorCode ? (
          <PhotoSourceNotice errorCode={errorCode} />
        ) : (
          <AnalysisIntro subject={person.subject} />
        )}
        {isAtProfileLimit && (
          <Notice
            icon={Palette}
            message={PROFILE_LIMIT_MESSAGE}
            title="No room to save another"
          />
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
        <View style={styles.row}>
          <Icon color={colors.caption} icon={Lock} size={16} />
          <AppText style={styles.fill} variant="caption">
            {CONSENT_NOTE}
          </AppText>
        </View>
        <View style={styles.row}>
          <Button
            disabled={!isOnline}
            label="Choose photo"
            onPress={choosePhoto}
            style={styles.button}
            variant="secondary"
          />
          <Button
            disabled={!isOnline}
            label={CAMERA_LABELS[person.subject]}
            onPress={openCamera}
            style={styles.button}
          />
        </View>
      </ModalFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.md},
  field: {gap: spacing.xs},
  row: {flexDirection: 'row', gap: spacing.xs},
  fill: {flex: 1},
  button: {flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs},
});
