import {getMatchLabel} from './matchLabel.js';

test.each([
  [0, 'Closest'],
  [2.1, 'Very close'],
  [8, 'Close'],
  [12, 'Similar'],
])('labels deltaE %d "%s"', (deltaE, expected) => {
  expect(getMatchLabel(deltaE)).toBe(expected);
});
