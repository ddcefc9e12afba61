import {buffers, eventChannel} from 'redux-saga';
import {call, cancel, fork, getContext, select, take} from 'redux-saga/effects';

/** Waits until `selector` returns something other than `previousValue`, and returns it. */
export function* waitForChange(selector, previousValue) {
  for (;;) {
    const value = yield select(selector);
    if (value !== previousValue) {
      return value;
    }
    yield take('*');
  }
}

/** Runs `worker` with each new value of `selector`, canceling the previous run. */
export function takeLatestValue(selector, worker) {
  return fork(function* watchValue() {
    let value = yield select(selector);
    for (;;) {
      const task = yield fork(worker, value);
      value = yield call(waitForChange, selector, value);
      yield cancel(task);
    }
  });
}

/** Runs `worker` with each event of `subscribe(listener) -> unsubscribe`, in order. */
export function takeEveryEvent(subscribe, worker) {
  return fork(function* watchEvents() {
    const channel = eventChannel(subscribe, buffers.expanding());
    try {
      for (;;) {
        yield call(worker, yield take(channel));
      }
    } finally {
      channel.close();
    }
  });
}

export function* reportError(error) {
  const {crashReporter} = yield getContext('services');
  crashReporter.recordError(error);
}
