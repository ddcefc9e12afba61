import {createSelector} from '@reduxjs/toolkit';

import {stripHash} from '../color/hex.js';
import {selectIsOnline} from '../connectivity/slice.js';
import {selectCurrentSearch} from '../history/selectors.js';
import {selectEnabledCategories, selectFilters} from '../settings/selectors.js';

const NO_PRODUCTS = [];
const ALL_CATEGORIES_CHIP = {slug: null, name: 'All'};

export function getSectionKey(colorHex, {retailers, categories, department}) {
  return [stripHash(colorHex), department, categories, retailers].join('/');
}

export const selectSectionsByKey = state => state.search.sections;
export const selectIsRefreshing = state => state.search.isRefreshing;

/** Returns the code of the current search's failed request, or null. */
export const selectSearchErrorCode = state => state.search.errorCode;

/** Returns the slug of the category chip that narrows the current search, or null. */
export function selectActiveCategory(state) {
  const slug = state.search.categoryBySearchId[selectCurrentSearch(state)?.id];
  const isEnabled = selectEnabledCategories(state).some(
    category => category.slug === slug,
  );
  return isEnabled ? slug : null;
}

/** Returns `{slug, name}` for each category chip. One category alone leaves nothing to choose. */
export const selectCategoryChips = createSelector(
  [selectEnabledCategories],
  categories =>
    categories.length > 1 ? [ALL_CATEGORIES_CHIP, ...categories] : [],
);

/** Returns `{colors, filters}` of the current search under the current filters, or null. */
export const selectQuery = createSelector(
  [selectCurrentSearch, selectFilters, selectActiveCategory],
  (search, filters, category) =>
    search && {
      colors: search.colors,
      filters: category ? {...filters, categories: [category]} : filters,
    },
);

/** Returns a string that changes exactly when the query does. */
export const selectQueryKey = createSelector([selectQuery], query =>
  JSON.stringify(query),
);

/**
 * Returns one `{colorHex, status, products, hasMore, pagingStatus}` per color of the current
 * search. `status` is `loading`, `ready` or `failed`; only a ready section can be empty.
 * `pagingStatus` is `idle`, `loading` or `failed`, the last with a `pagingErrorCode`.
 */
export const selectSections = createSelector(
  [selectQuery, selectSectionsByKey, selectSearchErrorCode],
  (query, sectionsByKey, errorCode) =>
    (query?.colors ?? []).map(colorHex => {
      const section = sectionsByKey[getSectionKey(colorHex, query.filters)];
      const missingStatus = errorCode ? 'failed' : 'loading';
      return {
        colorHex,
        status: section ? 'ready' : missingStatus,
        products: section?.products ?? NO_PRODUCTS,
        hasMore: Boolean(section?.nextPage),
        pagingStatus: section?.pagingStatus ?? 'idle',
        pagingErrorCode: section?.pagingErrorCode,
      };
    }),
);

/** True without a network, and while cached results stand in for a failed request. */
export function selectIsOffline(state) {
  const isShowingCache =
    selectSearchErrorCode(state) !== null &&
    selectSections(state).some(section => section.status === 'ready');
  return !selectIsOnline(state) || isShowingCache;
}
