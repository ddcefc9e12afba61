import {createSlice} from '@reduxjs/toolkit';

import {mergeById} from '../storage/mergeById.js';
import {storedStateChanged, storedStateLoaded} from '../storage/slice.js';

export const MAX_HISTORY_LENGTH = 100;

const EMPTY_HISTORY = {searches: [], index: -1};

function createHistoryAtNewest(searches) {
  const cappedSearches = searches.slice(-MAX_HISTORY_LENGTH);
  return {searches: cappedSearches, index: cappedSearches.length - 1};
}

function mergeStoredHistory(state, {payload: {history: stored}}) {
  if (!stored) {
    return state;
  }
  if (state.searches.length > 0) {
    return createHistoryAtNewest(mergeById(stored.searches, state.searches));
  }
  return stored.searches[stored.index]
    ? stored
    : createHistoryAtNewest(stored.searches);
}

// Each browser tab keeps showing its own search.
function adoptOtherTabHistory(state, {payload: {history: stored}}) {
  if (!stored) {
    return state;
  }
  const currentSearch = state.searches[state.index];
  const {searches} = createHistoryAtNewest(
    mergeById(stored.searches, currentSearch ? [currentSearch] : []),
  );
  const index = searches.findIndex(search => search.id === currentSearch?.id);
  return {searches, index: currentSearch ? index : searches.length - 1};
}

export const historySlice = createSlice({
  name: 'history',
  initialState: EMPTY_HISTORY,
  reducers: {
    searchStarted: (state, {payload: search}) =>
      createHistoryAtNewest([
        ...state.searches.slice(0, state.index + 1),
        search,
      ]),
    searchAppended: (state, {payload: search}) =>
      createHistoryAtNewest([...state.searches, search]),
    /** The payload is -1 for back and 1 for forward. A step past either end changes nothing. */
    historyStepped(state, {payload: offset}) {
      if (state.searches[state.index + offset]) {
        state.index += offset;
      }
    },
    historyCursorMoved(state, {payload: searchId}) {
      const index = state.searches.findIndex(search => search.id === searchId);
      if (index !== -1) {
        state.index = index;
      }
    },
    historyCleared: () => EMPTY_HISTORY,
  },
  extraReducers: builder =>
    builder
      .addCase(storedStateLoaded, mergeStoredHistory)
      .addCase(storedStateChanged, adoptOtherTabHistory),
});

export const {
  searchStarted,
  searchAppended,
  historyStepped,
  historyCursorMoved,
  historyCleared,
} = historySlice.actions;
