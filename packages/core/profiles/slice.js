import {createSlice} from '@reduxjs/toolkit';

import {departmentChanged} from '../settings/slice.js';
import {mergeById} from '../storage/mergeById.js';
import {storedStateChanged, storedStateLoaded} from '../storage/slice.js';

function findProfile(state, profileId) {
  return state.items.find(profile => profile.id === profileId);
}

function sortNewestFirst(profiles) {
  return profiles.sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
}

export const profilesSlice = createSlice({
  name: 'profiles',
  initialState: {items: []},
  reducers: {
    /** Adds the profile, or replaces the one with its id. */
    profileSaved(state, {payload: profile}) {
      state.items = sortNewestFirst(mergeById([profile], state.items));
    },
    profileDeleted(state, {payload: profileId}) {
      state.items = state.items.filter(profile => profile.id !== profileId);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(departmentChanged, (state, {payload}) => {
        const profile = findProfile(state, payload.profileId);
        if (profile) {
          profile.department = payload.department;
        }
      })
      .addCase(storedStateLoaded, (state, {payload}) => {
        if (payload.profiles) {
          state.items = mergeById(state.items, payload.profiles.items);
        }
      })
      .addCase(
        storedStateChanged,
        (state, {payload}) => payload.profiles ?? state,
      ),
  selectors: {
    selectProfiles: state => state.items,
    selectProfileById: findProfile,
  },
});

export const {profileSaved, profileDeleted} = profilesSlice.actions;
export const {selectProfiles, selectProfileById} = profilesSlice.selectors;
