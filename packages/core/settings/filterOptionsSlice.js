import {createSlice} from '@reduxjs/toolkit';

import {storedStateLoaded} from '../storage/slice.js';

/** The server's retailers and categories, stored so that the filters also apply offline. */
export const filterOptionsSlice = createSlice({
  name: 'filterOptions',
  initialState: {retailers: [], categories: [], status: 'loading'},
  reducers: {
    filterOptionsRequested(state) {
      state.status = 'loading';
    },
    filterOptionsReceived: (_state, {payload: {retailers, categories}}) => ({
      retailers,
      categories,
      status: 'ready',
    }),
    filterOptionsFailed(state) {
      state.status = 'failed';
    },
  },
  extraReducers: builder =>
    builder.addCase(storedStateLoaded, (state, {payload}) => {
      if (payload.filterOptions && state.status !== 'ready') {
        state.retailers = payload.filterOptions.retailers;
        state.categories = payload.filterOptions.categories;
      }
    }),
  selectors: {selectFilterOptionsStatus: state => state.status},
});

export const {
  filterOptionsRequested,
  filterOptionsReceived,
  filterOptionsFailed,
} = filterOptionsSlice.actions;
export const {selectFilterOptionsStatus} = filterOptionsSlice.selectors;
