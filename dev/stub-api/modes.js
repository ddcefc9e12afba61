import {setTimeout as sleep} from 'node:timers/promises';

import {ApiError, assertOneOf, createValidationError} from './errors.js';

const MODES = [
  'normal',
  'delay',
  'timeout',
  'error',
  'empty',
  'no_face',
  'multi_face',
  'rate_limited',
];
const DEFAULT_DELAY_MS = 2000;
const RATE_LIMITED_PATHS = ['/products', '/analysis', '/feedback'];
const RETRY_AFTER_SECONDS = 30;

/** Validates the body of `PUT /stub/mode` and fills in its defaults. */
export function parseBehavior({mode, delayMs, warnings = []} = {}) {
  assertOneOf('mode', mode, MODES);
  if (delayMs !== undefined && !(Number.isInteger(delayMs) && delayMs >= 0)) {
    throw createValidationError('delayMs', delayMs, 'a non-negative integer');
  }
  if (!Array.isArray(warnings)) {
    throw createValidationError('warnings', warnings, 'an array of codes');
  }
  return {
    mode,
    delayMs: delayMs ?? (mode === 'delay' ? DEFAULT_DELAY_MS : 0),
    warnings,
  };
}

/** Middleware for the modes that delay or fail a request before its handler runs. */
export async function applyBehavior(request, response, next) {
  const {behavior} = request.app.locals;
  // A delayed request keeps the behavior that it arrived under.
  response.locals.behavior = behavior;
  // An unread upload would stall the client's progress events.
  request.resume();
  await sleep(behavior.delayMs);
  if (behavior.mode === 'error') {
    throw new ApiError(500, 'internal_error', 'Stub mode is "error"');
  }
  if (
    behavior.mode === 'rate_limited' &&
    RATE_LIMITED_PATHS.includes(request.path)
  ) {
    response.set('Retry-After', String(RETRY_AFTER_SECONDS));
    throw new ApiError(429, 'rate_limited', 'Stub mode is "rate_limited"');
  }
  if (behavior.mode !== 'timeout') {
    next();
  }
}
