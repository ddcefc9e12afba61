import {createSlice, nanoid} from '@reduxjs/toolkit';

import {storedStateLoaded} from '../storage/slice.js';

export const installSlice = createSlice({
  name: 'install',
  initialState: () => ({id: nanoid()}),
  reducers: {},
  extraReducers: builder =>
    builder.addCase(
      storedStateLoaded,
      (state, {payload}) => payload.install ?? state,
    ),
  selectors: {selectInstallId: state => state.id},
});

export const {selectInstallId} = installSlice.selectors;
