import {call, put, takeLatest} from 'redux-saga/effects';

import {
  filterOptionsFailed,
  filterOptionsReceived,
  filterOptionsRequested,
} from './filterOptionsSlice.js';
import {callApiUntilSuccess} from '../api/effects.js';

function* loadFilterOptions() {
  const options = yield call(callApiUntilSuccess, 'listFilterOptions', {}, () =>
    put(filterOptionsFailed()),
  );
  yield put(filterOptionsReceived(options));
}

export function* watchFilterOptions() {
  yield takeLatest(filterOptionsRequested, loadFilterOptions);
  yield put(filterOptionsRequested());
}
