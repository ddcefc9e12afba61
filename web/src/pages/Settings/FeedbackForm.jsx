import {selectIsOnline} from '@huelark/core/connectivity/slice';
import {
  feedbackSubmitted,
  MAX_FEEDBACK_LENGTH,
  normalizeFeedback,
  selectFeedbackQueue,
} from '@huelark/core/feedback/slice';
import {describeQueue, formatCharacterCount} from '@huelark/core/feedback/text';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import styles from './FeedbackForm.module.css';
import Button from '../../components/Button';
import TextField from '../../components/TextField';
import useRetainedState from '../../navigation/useRetainedState';
import useUnloadWarning from '../../navigation/useUnloadWarning';

export default function FeedbackForm() {
  const dispatch = useDispatch();
  const queuedCount = useSelector(selectFeedbackQueue).length;
  const isOnline = useSelector(selectIsOnline);
  const [text, setText] = useRetainedState('feedbackText', '');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isStatusShown = queuedCount > 0 || (hasSubmitted && text === '');
  const hasText = normalizeFeedback(text) !== '';
  useUnloadWarning(hasText);

  function submitFeedback(event) {
    event.preventDefault();
    dispatch(feedbackSubmitted(text));
    setText('');
    setHasSubmitted(true);
  }

  return (
    <form onSubmit={submitFeedback}>
      <TextField
        control="textarea"
        hint={formatCharacterCount(text)}
        isLabelHidden
        label="Your feedback"
        maxLength={MAX_FEEDBACK_LENGTH}
        onChange={event => setText(event.target.value)}
        placeholder="What could be better?"
        rows={4}
        value={text}
      />
      <div className={styles.footer}>
        <Button disabled={!hasText} type="submit">
          Send feedback
        </Button>
        <p role="status">
          {isStatusShown && describeQueue(queuedCount, isOnline)}
        </p>
      </div>
    </form>
  );
}
