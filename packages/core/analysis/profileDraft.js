import {selectAnalysisJob} from './slice.js';
import {selectProfileById} from '../profiles/slice.js';
import {normalizeLabel} from '../profiles/thunks.js';

const DEFAULT_LABELS = {self: 'Me', friend: 'Friend'};

/** Returns the profile that saving the job's result would store. A blank `label` gets a default. */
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
    label: normalizeLabel(label) || DEFAULT_LABELS[subject],
    updatedAt: now,
  };
}
