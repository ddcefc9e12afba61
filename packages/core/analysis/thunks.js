import {createProfileDraft} from './profileDraft.js';
import {selectAnalysisJob} from './slice.js';
import {startSearch} from '../history/thunks.js';
import {selectProfileById} from '../profiles/slice.js';
import {saveProfile, shopProfile} from '../profiles/thunks.js';

const RESULT_FIELDS = ['skinHex', 'hairHex', 'eyeHex', 'season', 'subSeason'];

/** A profile takes its job's id, so saving again after an adjustment updates it. */
export function selectIsAnalysisSaved(state) {
  const {id, result} = selectAnalysisJob(state);
  const profile = selectProfileById(state, id);
  return (
    Boolean(profile && result) &&
    RESULT_FIELDS.every(field => profile[field] === result[field])
  );
}

export const selectHasUnsavedResult = state =>
  selectAnalysisJob(state).status === 'done' && !selectIsAnalysisSaved(state);

/** Takes `{subject, label}`. The thunk returns false if the profile limit is reached. */
export function saveAnalysis(person) {
  return (dispatch, getState) =>
    dispatch(saveProfile(createProfileDraft(getState(), person)));
}

/** The search of an unsaved result links to its profile once that is saved. */
export function shopAnalysis() {
  return (dispatch, getState) => {
    const {id, result} = selectAnalysisJob(getState());
    dispatch(
      selectIsAnalysisSaved(getState())
        ? shopProfile(id)
        : startSearch({colors: result.palette, sourceProfileId: id}),
    );
  };
}
