import {act} from '@testing-library/react-native';

/** Advances the fake clock by `durationMs`, and renders whatever that changes. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
