import {createProfileDraft} from '@huelark/core/analysis/profileDraft';
import {
  saveAnalysis,
  selectIsAnalysisSaved,
  shopAnalysis,
} from '@huelark/core/analysis/thunks';
import {PROFILE_SAVED_MESSAGE} from '@huelark/core/profiles/text';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';

import useReplaceProfile from '../../components/useReplaceProfile';
import useShowToast from '../../components/useShowToast';
import useShowResults from '../../navigation/useShowResults';

/** Saves and shops the job's result, and asks before any navigation discards it unsaved. */
export default function useResultActions({
  person,
  replaceSheetRef,
  unsavedSheetRef,
}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const store = useStore();
  const replaceProfile = useReplaceProfile();
  const showResults = useShowResults();
  const showToast = useShowToast();
  const isSaved = useSelector(selectIsAnalysisSaved);
  const isShoppingRef = useRef(false);

  function confirmDiscard(onContinue) {
    if (isSaved || isShoppingRef.current) {
      onContinue();
    } else {
      unsavedSheetRef.current.open(onContinue);
    }
  }

  usePreventRemove(!isSaved, ({data}) =>
    confirmDiscard(() => navigation.dispatch(data.action)),
  );

  /** Returns false at the profile limit, and offers to replace a profile. */
  function saveResult() {
    const wasSaved = dispatch(saveAnalysis(person));
    if (wasSaved) {
      showToast(PROFILE_SAVED_MESSAGE);
    } else {
      replaceSheetRef.current.open();
    }
    return wasSaved;
  }

  function saveResultOver(oldProfile) {
    const newProfile = createProfileDraft(store.getState(), person);
    replaceProfile({oldProfile, newProfile});
  }

  // Results offers to save the draft, so shopping needs no confirmation.
  function shopResult() {
    const profileDraft = isSaved
      ? undefined
      : createProfileDraft(store.getState(), person);
    isShoppingRef.current = true;
    dispatch(shopAnalysis());
    showResults({profileDraft});
  }

  return {isSaved, saveResult, saveResultOver, shopResult, confirmDiscard};
}
