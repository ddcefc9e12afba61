import {call, put, select} from 'redux-saga/effects';

import {feedbackSent, selectFeedbackQueue} from './slice.js';
import {callApi, waitForRetry} from '../api/effects.js';
import {selectIsOnline} from '../connectivity/slice.js';
import {waitForChange} from '../store/effects.js';

const selectCanSend = state =>
  selectIsOnline(state) && selectFeedbackQueue(state).length > 0;

/** Tries each queued message, so that a refused one blocks no other. Returns the last error. */
function* sendQueuedFeedback() {
  let lastError;
  for (const feedback of yield select(selectFeedbackQueue)) {
    const {error} = yield call(callApi, 'sendFeedback', feedback);
    if (error) {
      lastError = error;
    } else {
      yield put(feedbackSent(feedback.id));
    }
  }
  return lastError;
}

export function* watchFeedbackQueue() {
  let attemptIndex = 0;
  for (;;) {
    yield call(waitForChange, selectCanSend, false);
    const error = yield call(sendQueuedFeedback);
    if (error) {
      yield call(waitForRetry, error, attemptIndex);
    }
    attemptIndex = error ? attemptIndex + 1 : 0;
  }
}
