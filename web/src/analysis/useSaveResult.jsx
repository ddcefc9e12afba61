import {createProfileDraft} from '@huelark/core/analysis/profileDraft';
import {
  describeReplacement,
  PROFILE_SAVED_MESSAGE,
} from '@huelark/core/profiles/text';
import {replaceProfile, saveProfile} from '@huelark/core/profiles/thunks';
import {useState} from 'react';
import {useStore} from 'react-redux';

import ReplaceProfileDialog from './ReplaceProfileDialog';
import useShowToast from '../components/useShowToast';

/**
 * `saveResult(overrides)` saves the job's result as a profile of `person`. At the profile limit
 * it returns false and opens `replaceDialog`, which the caller must render.
 */
export default function useSaveResult(person) {
  const store = useStore();
  const showToast = useShowToast();
  const [refusedProfile, setRefusedProfile] = useState(null);
  const closeDialog = () => setRefusedProfile(null);

  function saveResult(overrides) {
    const profile = {
      ...createProfileDraft(store.getState(), person),
      ...overrides,
    };
    const wasSaved = store.dispatch(saveProfile(profile));
    if (wasSaved) {
      showToast({message: PROFILE_SAVED_MESSAGE});
    } else {
      setRefusedProfile(profile);
    }
    return wasSaved;
  }

  function saveResultOver(oldProfile) {
    closeDialog();
    store.dispatch(replaceProfile(oldProfile, refusedProfile));
    showToast({
      message: describeReplacement(oldProfile),
      actionLabel: 'Undo',
      onAction: () =>
        store.dispatch(replaceProfile(refusedProfile, oldProfile)),
    });
  }

  const replaceDialog = refusedProfile && (
    <ReplaceProfileDialog onClose={closeDialog} onReplace={saveResultOver} />
  );

  return {saveResult, replaceDialog};
}
