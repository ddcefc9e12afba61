import {call, delay, getContext, race, take} from 'redux-saga/effects';

import {ApiError} from './ApiError.js';
import {networkConnected} from '../connectivity/slice.js';

export const REQUEST_TIMEOUT_MS = 10_000;
const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Calls a method of the API client. The request is aborted on timeout and on cancellation.
 *
 * @returns {{data: *} | {error: ApiError}}
 */
export function* callApi(
  methodName,
  parameters,
  timeoutMs = REQUEST_TIMEOUT_MS,
) {
  const api = yield getContext('api');
  const controller = new AbortController();
  try {
    const {data, hasTimedOut} = yield race({
      data: call(api[methodName], parameters, controller.signal),
      hasTimedOut: delay(timeoutMs),
    });
    return hasTimedOut ? {error: new ApiError('timeout')} : {data};
  } catch (error) {
    return {
      error:
        error instanceof ApiError ? error : new ApiError('invalid_response'),
    };
  } finally {
    controller.abort();
  }
}

/** Waits for an exponential backoff or the server's Retry-After, or until the network returns. */
export function* waitForRetry(error, attemptIndex) {
  const backoffMs = Math.min(
    MAX_RETRY_DELAY_MS,
    INITIAL_RETRY_DELAY_MS * 2 ** attemptIndex,
  );
  yield race([
    delay(Math.max(backoffMs, error.retryAfterMs)),
    take(networkConnected),
  ]);
}

/**
 * Calls a method of the API client until it succeeds, and returns its data.
 *
 * @param {(error: ApiError) => object} createFailureEffect Yielded after each failed attempt.
 */
export function* callApiUntilSuccess(
  methodName,
  parameters,
  createFailureEffect,
) {
  for (let attemptIndex = 0; ; attemptIndex += 1) {
    const {data, error} = yield call(callApi, methodName, parameters);
    if (!error) {
      return data;
    }
    yield createFailureEffect(error);
    yield call(waitForRetry, error, attemptIndex);
  }
}
