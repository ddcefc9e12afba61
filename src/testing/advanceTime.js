import {act} from '@testing-library/react-native';

/** Advances the fake clock by `durationMs`, and renders whatever that changes. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

// React runs effects only when an `act` ends, so each stage of a sequence such as
// "load state, mount the screen, measure the list, request a page" takes a step.
const FLUSH_STEP_COUNT = 4;
const FLUSH_STEP_MS = 25;

/** Lets pending requests, effects and list layout finish. Takes 100 ms of fake time. */
export async function flushUpdates() {
  for (let step = 0; step < FLUSH_STEP_COUNT; step += 1) {
    await advanceTime(FLUSH_STEP_MS);
  }
}
