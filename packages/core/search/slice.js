import {createAction, createSlice} from '@reduxjs/toolkit';

import {mergeById} from '../storage/mergeById.js';

export const MAX_SECTIONS_IN_MEMORY = 240;

/** Pull to refresh, and Retry after an error. */
export const refreshRequested = createAction('search/refreshRequested');

/** Takes a section's `colorHex`. Ignored while that section loads a page or has no more. */
export const nextPageRequested = createAction('search/nextPageRequested');

function hasSameFirstPage(section, {products, nextPage}) {
  const hadNextPage =
    section.nextPage !== null || section.products.length > products.length;
  return (
    hadNextPage === (nextPage !== null) &&
    JSON.stringify(section.products.slice(0, products.length)) ===
      JSON.stringify(products)
  );
}

function markRecentlyUsed(state, sectionKey) {
  state.sectionKeys = [
    ...state.sectionKeys.filter(key => key !== sectionKey),
    sectionKey,
  ];
}

function storeFirstPage(state, {sectionKey, products, nextPage}, fetchedAt) {
  const section = state.sections[sectionKey];
  // An unchanged first page keeps the later pages, and with them the scroll position.
  const isUnchanged =
    section && hasSameFirstPage(section, {products, nextPage});

  state.sections[sectionKey] = isUnchanged
    ? {...section, fetchedAt}
    : {products, nextPage, fetchedAt, pagingStatus: 'idle'};
  markRecentlyUsed(state, sectionKey);
  if (state.sectionKeys.length > MAX_SECTIONS_IN_MEMORY) {
    delete state.sections[state.sectionKeys.shift()];
  }
}

function setPagingStatus(state, sectionKey, pagingStatus, pagingErrorCode) {
  if (state.sections[sectionKey]) {
    Object.assign(state.sections[sectionKey], {pagingStatus, pagingErrorCode});
  }
}

// A section is one color under one set of filters. A reply is stored under the key of its own
// request, so a slow reply to an earlier search cannot replace the current one.
export const searchSlice = createSlice({
  name: 'search',
  initialState: {
    sections: {},
    sectionKeys: [],
    categoryBySearchId: {},
    isRefreshing: false,
    errorCode: null,
  },
  reducers: {
    categoryChanged(state, {payload: {searchId, category}}) {
      state.categoryBySearchId[searchId] = category;
    },
    queryChanged(state, {payload: sectionKeys}) {
      sectionKeys
        .filter(sectionKey => state.sections[sectionKey])
        .forEach(sectionKey => markRecentlyUsed(state, sectionKey));
      state.isRefreshing = false;
      state.errorCode = null;
    },
    cachedPagesLoaded(state, {payload: pages}) {
      for (const page of pages) {
        if (!state.sections[page.sectionKey]) {
          storeFirstPage(state, page, 0);
        }
      }
    },
    firstPagesReceived(state, {payload: {pages, fetchedAt}}) {
      pages.forEach(page => storeFirstPage(state, page, fetchedAt));
      state.isRefreshing = false;
      state.errorCode = null;
    },
    firstPagesFailed(state, {payload: errorCode}) {
      state.isRefreshing = false;
      state.errorCode = errorCode;
    },
    nextPageStarted(state, {payload: sectionKey}) {
      setPagingStatus(state, sectionKey, 'loading');
    },
    nextPageReceived(state, {payload: {sectionKey, page, products, nextPage}}) {
      const section = state.sections[sectionKey];
      // A refresh may have replaced the section since the page was requested.
      if (section?.nextPage === page) {
        // A catalog sync between two pages can repeat a product.
        section.products = mergeById(section.products, products);
        section.nextPage = nextPage;
      }
      setPagingStatus(state, sectionKey, 'idle');
    },
    nextPageFailed(state, {payload: {sectionKey, errorCode}}) {
      setPagingStatus(state, sectionKey, 'failed', errorCode);
    },
  },
  extraReducers: builder =>
    builder.addCase(refreshRequested, state => {
      state.isRefreshing = true;
      state.errorCode = null;
    }),
});

export const {
  categoryChanged,
  queryChanged,
  cachedPagesLoaded,
  firstPagesReceived,
  firstPagesFailed,
  nextPageStarted,
  nextPageReceived,
  nextPageFailed,
} = searchSlice.actions;
