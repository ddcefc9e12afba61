import {createSlice, isAnyOf} from '@reduxjs/toolkit';

import {storedStateChanged, storedStateLoaded} from '../storage/slice.js';

// The disabled slugs are stored, so that a retailer or category added later starts enabled.
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    disabledRetailers: [],
    disabledCategories: [],
    department: 'everyone',
  },
  reducers: {
    disabledSlugsChanged: (state, {payload}) => ({...state, ...payload}),
    /** `profileId` is the profile being shopped, if any, which remembers the department. */
    departmentChanged(state, {payload: {department}}) {
      state.department = department;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(storedStateLoaded, storedStateChanged),
      (state, {payload}) => payload.settings ?? state,
    ),
  selectors: {selectDepartment: state => state.department},
});

export const {disabledSlugsChanged, departmentChanged} = settingsSlice.actions;
export const {selectDepartment} = settingsSlice.selectors;
