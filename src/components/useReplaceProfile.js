import {describeReplacement} from '@huelark/core/profiles/text';
import {replaceProfile} from '@huelark/core/profiles/thunks';
import {useDispatch} from 'react-redux';

import useShowToast from './useShowToast';

/** Returns a function that replaces a profile and offers Undo, which also calls `onUndo`. */
export default function useReplaceProfile() {
  const dispatch = useDispatch();
  const showToast = useShowToast();

  return ({oldProfile, newProfile, onUndo}) => {
    dispatch(replaceProfile(oldProfile, newProfile));
    showToast(describeReplacement(oldProfile), {
      label: 'Undo',
      onPress() {
        dispatch(replaceProfile(newProfile, oldProfile));
        onUndo?.();
      },
    });
  };
}
