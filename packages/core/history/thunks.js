import {nanoid} from '@reduxjs/toolkit';

import {selectCurrentSearch, selectSearches} from './selectors.js';
import {historyCursorMoved, searchAppended, searchStarted} from './slice.js';
import {createRandomColor} from '../color/random.js';
import {selectFilters} from '../settings/selectors.js';
import {selectIsHistoryShared} from '../storage/slice.js';

function createSearch(state, {colors, kind, sourceProfileId}) {
  const distinctColors = [...new Set(colors)];
  return {
    id: nanoid(),
    kind: kind ?? (distinctColors.length === 1 ? 'single' : 'palette'),
    colors: distinctColors,
    sourceProfileId,
    createdAt: new Date().toISOString(),
    filters: selectFilters(state),
  };
}

/** Starts a search for `colors`, without duplicates, and drops the forward history. */
export function startSearch({colors, kind, sourceProfileId}) {
  return (dispatch, getState) => {
    const search = createSearch(getState(), {colors, kind, sourceProfileId});
    // With several tabs, the entries after the cursor can be another tab's searches.
    dispatch(
      selectIsHistoryShared(getState())
        ? searchAppended(search)
        : searchStarted(search),
    );
  };
}

export function startRandomSearch() {
  return startSearch({colors: [createRandomColor()], kind: 'random'});
}

/** Runs the search of a shared link, unless it is already on screen. */
export function openSharedColors(colors) {
  return (dispatch, getState) => {
    if (selectCurrentSearch(getState())?.colors.join() !== colors.join()) {
      dispatch(startSearch({colors}));
    }
  };
}

/** Repeats `search` as the newest entry, so that the next search drops nothing. */
export function reopenSearch(search) {
  return (dispatch, getState) => {
    const isNewest = selectSearches(getState()).at(-1)?.id === search.id;
    dispatch(
      isNewest
        ? historyCursorMoved(search.id)
        : searchAppended(createSearch(getState(), search)),
    );
  };
}
