import {selectAnalysisJob} from './slice.js';
import {selectProfileById} from '../profiles/slice.js';
import {normalizeLabel} from '../profiles/thunks.js';

const DEFAULT_LABELS = {self: 'Me', friend: 'Friend'};

/** A blank `label` gets the default of its `subject`. */
export function getProfileLabel({subject, label}) {
  return normalizeLabel(label) || DEFAULT_LABELS[subject];
}

/** Returns the profile that saving the job's result would store. */
export function createProfileDraft(state, {subject, label}) {
  const {id, result} = selectAnalysisJob(state);
  const {skinHex, hairHex, eyeHex, season, subSeason, palette} = result;
  const now = new Date().toISOString();
  return {
    id,
    createdAt: now,
    department: null,
    ...selectProfileById(state, id),
    skinHex,
    hairHex,
    eyeHex,
    season,
    subSeason,
    palette,
    subject,
    label: getProfileLabel({subject, label}),
    updatedAt: now,
  };
}
