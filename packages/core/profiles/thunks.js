import {
  profileDeleted,
  profileSaved,
  selectProfileById,
  selectProfiles,
} from './slice.js';
import {startSearch} from '../history/thunks.js';
import {departmentChanged, selectDepartment} from '../settings/slice.js';

export const MAX_PROFILE_COUNT = 50;
export const MAX_LABEL_LENGTH = 40;

export const PROFILE_LIMIT_MESSAGE = `You have ${MAX_PROFILE_COUNT} saved palettes. Delete one to make room.`;

export function normalizeLabel(text) {
  const characters = [...text.trim().replace(/\s+/g, ' ')];
  return characters.slice(0, MAX_LABEL_LENGTH).join('');
}

/**
 * Adds or replaces `profile`; passing a deleted one undoes its deletion.
 * The thunk returns false, and changes nothing, if a new profile would exceed the limit.
 */
export function saveProfile(profile) {
  return (dispatch, getState) => {
    const isNew = !selectProfileById(getState(), profile.id);
    if (isNew && selectProfiles(getState()).length >= MAX_PROFILE_COUNT) {
      return false;
    }
    dispatch(profileSaved(profile));
    return true;
  };
}

/** Saves `newProfile` instead of `oldProfile`. Swapping the arguments undoes it. */
export function replaceProfile(oldProfile, newProfile) {
  return dispatch => {
    dispatch(profileDeleted(oldProfile.id));
    dispatch(saveProfile(newProfile));
  };
}

/** A blank `text` keeps the current label. */
export function renameProfile(profileId, text) {
  return (dispatch, getState) => {
    const profile = selectProfileById(getState(), profileId);
    const label = normalizeLabel(text);
    if (profile && label !== '') {
      const updatedAt = new Date().toISOString();
      dispatch(profileSaved({...profile, label, updatedAt}));
    }
  };
}

/** Searches the profile's palette in the department that it was last shopped with. */
export function shopProfile(profileId) {
  return (dispatch, getState) => {
    const profile = selectProfileById(getState(), profileId);
    const department = profile.department ?? selectDepartment(getState());
    dispatch(departmentChanged({department, profileId}));
    dispatch(
      startSearch({colors: profile.palette, sourceProfileId: profileId}),
    );
  };
}
