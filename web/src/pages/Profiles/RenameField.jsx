import {MAX_LABEL_LENGTH, renameProfile} from '@huelark/core/profiles/thunks';
import {useDispatch} from 'react-redux';

import TextField from '../../components/TextField';

/** Saves when it loses the focus. Enter and Escape call `onLeave`, which must move the focus. */
export default function RenameField({profile, onLeave, onFinish}) {
  const dispatch = useDispatch();

  function saveLabel(event) {
    dispatch(renameProfile(profile.id, event.target.value));
    onFinish();
  }

  function handleKeyDown(event) {
    if (
      event.nativeEvent.isComposing ||
      !['Enter', 'Escape'].includes(event.key)
    ) {
      return;
    }
    event.preventDefault();
    if (event.key === 'Escape') {
      event.target.value = profile.label;
    }
    onLeave();
  }

  return (
    <TextField
      autoFocus
      defaultValue={profile.label}
      isLabelHidden
      label="Name"
      maxLength={MAX_LABEL_LENGTH}
      onBlur={saveLabel}
      onFocus={event => event.target.select()}
      onKeyDown={handleKeyDown}
    />
  );
}
