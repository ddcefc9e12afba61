import {call, delay, fork} from 'redux-saga/effects';

import {reportError, waitForChange} from './effects.js';
import {watchAnalysis} from '../analysis/saga.js';
import {watchConnectivity} from '../connectivity/saga.js';
import {watchFeedbackQueue} from '../feedback/saga.js';
import {watchSearch} from '../search/saga.js';
import {watchFilterOptions} from '../settings/saga.js';
import {persistState} from '../storage/saga.js';
import {selectIsStoreReady} from '../storage/slice.js';

const RESTART_DELAY_MS = 5_000;

// An uncaught error would otherwise cancel every saga, including the one that saves profiles.
function* superviseSaga(saga) {
  for (;;) {
    try {
      return yield call(saga);
    } catch (error) {
      yield call(reportError, error);
      yield delay(RESTART_DELAY_MS);
    }
  }
}

export function* runSagas() {
  yield fork(superviseSaga, watchConnectivity);
  yield fork(superviseSaga, persistState);
  yield fork(superviseSaga, watchAnalysis);

  yield call(waitForChange, selectIsStoreReady, false);
  yield fork(superviseSaga, watchFilterOptions);
  yield fork(superviseSaga, watchSearch);
  yield fork(superviseSaga, watchFeedbackQueue);
}
