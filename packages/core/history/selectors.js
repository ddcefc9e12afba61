import {createSelector} from '@reduxjs/toolkit';

import {getColorName} from '../color/names.js';
import {formatDay} from '../format/date.js';
import {selectProfiles} from '../profiles/slice.js';

export const selectSearches = state => state.history.searches;

/** Returns the search at `offset` from the cursor, or null past either end. */
export const selectSearchAtOffset = (state, offset) =>
  state.history.searches[state.history.index + offset] ?? null;

export const selectCurrentSearch = state => selectSearchAtOffset(state, 0);
export const selectCanGoBack = state =>
  selectSearchAtOffset(state, -1) !== null;
export const selectCanGoForward = state =>
  selectSearchAtOffset(state, 1) !== null;

/** Returns `{search, profile}` entries, newest first. `profile` is null once it is deleted. */
export const selectHistoryEntries = createSelector(
  [selectSearches, selectProfiles],
  (searches, profiles) =>
    searches
      .map(search => ({
        search,
        profile: profiles.find(({id}) => id === search.sourceProfileId) ?? null,
      }))
      .reverse(),
);

/** Returns a title such as "Cobalt blue", "Mom’s colors" or "3 colors". */
export function getEntryTitle({search, profile}) {
  if (profile) {
    return profile.label === 'Me' ? 'My colors' : `${profile.label}’s colors`;
  }
  return search.colors.length === 1
    ? getColorName(search.colors[0])
    : `${search.colors.length} colors`;
}

/** Groups consecutive entries into `{title, entries}`, one per local calendar day. */
export function groupEntriesByDay(entries, now = new Date()) {
  const groups = [];
  for (const entry of entries) {
    const title = formatDay(entry.search.createdAt, now);
    if (groups.at(-1)?.title !== title) {
      groups.push({title, entries: []});
    }
    groups.at(-1).entries.push(entry);
  }
  return groups;
}
