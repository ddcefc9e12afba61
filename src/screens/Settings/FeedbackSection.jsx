import {
  feedbackSubmitted,
  MAX_FEEDBACK_LENGTH,
  normalizeFeedback,
  selectFeedbackQueue,
} from '@huelark/core/feedback/slice';
import {
  describeQueue,
  FEEDBACK_PROMPT,
  formatCharacterCount,
} from '@huelark/core/feedback/text';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import Section from './Section';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import TextField from '../../components/TextField';
import useAnnouncement from '../../components/useAnnouncement';
import {colors, spacing} from '../../theme/theme';

export default function FeedbackSection({isOnline}) {
  const dispatch = useDispatch();
  const queuedCount = useSelector(selectFeedbackQueue).length;
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isQueued = queuedCount > 0;
  const statusText =
    isQueued || hasSubmitted ? describeQueue(queuedCount, isOnline) : null;
  useAnnouncement(statusText);

  function changeText(nextText) {
    setText(nextText);
    setHasSubmitted(false);
  }

  function submitFeedback() {
    Keyboard.dismiss();
    dispatch(feedbackSubmitted(text));
    setText('');
    setHasSubmitted(true);
  }

  return (
    <Section description={FEEDBACK_PROMPT} title="Feedback">
      <TextField
        label="Your feedback"
        maxLength={MAX_FEEDBACK_LENGTH}
        multiline
        onChangeText={changeText}
        placeholder="What could be better?"
        style={styles.field}
        value={text}
      />
      <View style={styles.statusRow}>
        <View aria-live="polite" style={styles.status}>
          {statusText && (
            <>
              <Icon
                color={colors.accent}
                icon={isQueued ? Clock : CircleCheck}
                size={16}
              />
              <AppText
                color={colors.accent}
                style={styles.statusText}
                variant="caption">
                {statusText}
              </AppText>
            </>
          )}
        </View>
        <AppText style={styles.counter} variant="caption">
          {formatCharacterCount(text)}
        </AppText>
      </View>
      <Button
        disabled={normalizeFeedback(text) === ''}
        label="Send feedback"
        onPress={submitFeedback}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  field: {height: 112, paddingTop: spacing.sm, textAlignVertical: 'top'},
  statusRow: {flexDirection: 'row', gap: spacing.sm, marginTop: -spacing.xxs},
  status: {flex: 1, flexDirection: 'row', gap: spacing.xxs},
  statusText: {flex: 1},
  counter: {fontVariant: ['tabular-nums']},
});
