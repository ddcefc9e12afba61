import {buffers} from 'redux-saga';
import {
  actionChannel,
  call,
  fork,
  getContext,
  put,
  race,
  select,
  take,
  takeEvery,
} from 'redux-saga/effects';

import {readCachedPages, writeCachedPages} from './pageCache.js';
import {
  getSectionKey,
  selectQuery,
  selectQueryKey,
  selectSections,
  selectSectionsByKey,
} from './selectors.js';
import {
  cachedPagesLoaded,
  firstPagesFailed,
  firstPagesReceived,
  nextPageFailed,
  nextPageReceived,
  nextPageRequested,
  nextPageStarted,
  queryChanged,
  refreshRequested,
} from './slice.js';
import {callApi, callApiUntilSuccess} from '../api/effects.js';
import {networkConnected} from '../connectivity/slice.js';
import {takeLatestValue} from '../store/effects.js';

/** How long a section is shown again without asking the server. */
export const SECTION_MAX_AGE_MS = 5 * 60_000;

function listSectionKeys({colors, filters}) {
  return colors.map(colorHex => getSectionKey(colorHex, filters));
}

function* loadCachedPages(query) {
  const {storage} = yield getContext('services');
  const sections = yield select(selectSectionsByKey);
  const missingKeys = listSectionKeys(query).filter(
    sectionKey => !sections[sectionKey],
  );

  const pages = yield call(readCachedPages, storage, missingKeys);
  if (pages.length > 0) {
    yield put(cachedPagesLoaded(pages));
  }
}

function* fetchFirstPages({colors, filters}) {
  if (colors.length === 0) {
    return;
  }
  const sections = yield call(
    callApiUntilSuccess,
    'searchProducts',
    {colors, filters, page: 1},
    error => put(firstPagesFailed(error.code)),
  );
  const pages = sections.map(({colorHex, products, nextPage}) => ({
    sectionKey: getSectionKey(colorHex, filters),
    products,
    nextPage,
  }));
  yield put(firstPagesReceived({pages, fetchedAt: Date.now()}));
}

function* listStaleColors({colors, filters}) {
  const sections = yield select(selectSectionsByKey);
  return colors.filter(colorHex => {
    const fetchedAt = sections[getSectionKey(colorHex, filters)]?.fetchedAt;
    return Date.now() - (fetchedAt ?? 0) > SECTION_MAX_AGE_MS;
  });
}

// The cache read and the request run side by side, so that neither waits for the other.
function* loadQuery() {
  const query = yield select(selectQuery);
  yield put(queryChanged(query ? listSectionKeys(query) : []));
  if (!query) {
    return;
  }
  yield fork(loadCachedPages, query);

  let colors = yield call(listStaleColors, query);
  for (;;) {
    const {refresh} = yield race({
      refresh: take(refreshRequested),
      completion: call(fetchFirstPages, {...query, colors}),
    });
    if (!refresh) {
      yield take(refreshRequested);
    }
    colors = query.colors;
  }
}

function* fetchNextPage({payload: colorHex}) {
  const filters = (yield select(selectQuery))?.filters;
  if (!filters) {
    return;
  }
  const sectionKey = getSectionKey(colorHex, filters);
  const section = (yield select(selectSectionsByKey))[sectionKey];
  if (!section?.nextPage || section.pagingStatus === 'loading') {
    return;
  }

  const page = section.nextPage;
  yield put(nextPageStarted(sectionKey));
  const {data, error} = yield call(callApi, 'searchProducts', {
    colors: [colorHex],
    filters,
    page,
  });
  yield put(
    error
      ? nextPageFailed({sectionKey, errorCode: error.code})
      : nextPageReceived({...data[0], sectionKey, page}),
  );
}

function* saveFirstPages() {
  const {storage} = yield getContext('services');
  const actions = yield actionChannel(firstPagesReceived, buffers.expanding());
  for (;;) {
    const {payload} = yield take(actions);
    yield call(writeCachedPages, storage, payload.pages);
  }
}

function* retryFailedPages() {
  for (const {colorHex, pagingStatus} of yield select(selectSections)) {
    if (pagingStatus === 'failed') {
      yield put(nextPageRequested(colorHex));
    }
  }
}

export function* watchSearch() {
  yield fork(saveFirstPages);
  yield takeEvery(nextPageRequested, fetchNextPage);
  yield takeEvery(networkConnected, retryFailedPages);
  yield takeLatestValue(selectQueryKey, loadQuery);
}
