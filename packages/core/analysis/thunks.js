import {selectAnalysisJob} from './slice.js';
import {startSearch} from '../history/thunks.js';
import {selectProfileById} from '../profiles/slice.js';
import {normalizeLabel, saveProfile, shopProfile} from '../profiles/thunks.js';

const DEFAULT_LABELS = {self: 'Me', friend: 'Friend'};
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

/** The thunk returns false if the profile limit is reached. A blank `label` gets a default. */
export function saveAnalysis({subject, label}) {
  return (dispatch, getState) => {
    const {id, result} = selectAnalysisJob(getState());
    const now = new Date().toISOString();
    return dispatch(
      saveProfile({
        id,
        createdAt: now,
        department: null,
        ...selectProfileById(getState(), id),
        ...Object.fromEntries(
          RESULT_FIELDS.map(field => [field, result[field]]),
        ),
        palette: result.palette,
        subject,
        label: normalizeLabel(label) || DEFAULT_LABELS[subject],
        updatedAt: now,
      }),
    );
  };
}

export function shopAnalysis() {
  return (dispatch, getState) => {
    const {id, result} = selectAnalysisJob(getState());
    dispatch(
      selectIsAnalysisSaved(getState())
        ? shopProfile(id)
        : startSearch({colors: result.palette}),
    );
  };
}
