import {createAction, createSlice} from '@reduxjs/toolkit';

export const STORAGE_ERROR_MESSAGE =
  'We can’t use this device’s storage right now, so changes may not be saved.';

/**
 * Carries `{[sliceName]: storedState}` once per slice. A slow read can finish after the user
 * has changed the slice, so each reducer merges the stored state with its own.
 */
export const storedStateLoaded = createAction('storage/storedStateLoaded');

/** Carries `{[sliceName]: storedState}` after another browser tab wrote that slice. */
export const storedStateChanged = createAction('storage/storedStateChanged');

export const storageSlice = createSlice({
  name: 'storage',
  initialState: {isReady: false, failedSliceNames: [], isHistoryShared: false},
  reducers: {
    storeBecameReady(state) {
      state.isReady = true;
    },
    storageFailed(state, {payload: sliceName}) {
      if (!state.failedSliceNames.includes(sliceName)) {
        state.failedSliceNames.push(sliceName);
      }
    },
    storageRecovered(state, {payload: sliceName}) {
      state.failedSliceNames = state.failedSliceNames.filter(
        name => name !== sliceName,
      );
    },
  },
  extraReducers: builder =>
    builder.addCase(storedStateChanged, (state, {payload}) => {
      state.isHistoryShared ||= Boolean(payload.history);
    }),
  selectors: {
    /** True once another browser tab has written to the history. */
    selectIsHistoryShared: state => state.isHistoryShared,
    selectIsStoreReady: state => state.isReady,
    selectHasStorageError: state => state.failedSliceNames.length > 0,
  },
});

export const {storeBecameReady, storageFailed, storageRecovered} =
  storageSlice.actions;
export const {
  selectIsStoreReady,
  selectHasStorageError,
  selectIsHistoryShared,
} = storageSlice.selectors;
