import {act} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {advanceTime} from './advanceTime';

const ANIMATION_MS = 500;

/** Drags Results by `distance` points to the `'left'` or `'right'`, and releases. */
export async function swipeHistory(direction, distance = 200) {
  const translationX = direction === 'right' ? distance : -distance;
  act(() =>
    fireGestureHandler(getByGestureTestId('history-swipe'), [
      {state: State.BEGAN, translationX: 0},
      {state: State.ACTIVE, translationX: 0},
      {translationX},
      {state: State.END, translationX, velocityX: 0},
    ]),
  );
  // The list slides out, and the next search slides in once it has rendered.
  await advanceTime(ANIMATION_MS);
  await advanceTime(ANIMATION_MS);
}
