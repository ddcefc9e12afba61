import {call, put, take, takeLatest} from 'redux-saga/effects';

import {
  filterOptionsFailed,
  filterOptionsReceived,
  filterOptionsRequested,
} from './filterOptionsSlice.js';
import {callApiUntilSuccess} from '../api/effects.js';
import {queryChanged, refreshRequested} from '../search/slice.js';

/** A filter lists the enabled retailers, so an outdated list would leave out a new one. */
export const FILTER_OPTIONS_MAX_AGE_MS = 60 * 60_000;

function* loadFilterOptions() {
  const options = yield call(callApiUntilSuccess, 'listFilterOptions', {}, () =>
    put(filterOptionsFailed()),
  );
  yield put(filterOptionsReceived(options));

  const expiryTime = Date.now() + FILTER_OPTIONS_MAX_AGE_MS;
  do {
    yield take([queryChanged, refreshRequested]);
  } while (Date.now() < expiryTime);
  yield put(filterOptionsRequested());
}

export function* watchFilterOptions() {
  yield takeLatest(filterOptionsRequested, loadFilterOptions);
  yield put(filterOptionsRequested());
}
