import {getMissingOptionsCause} from './text.js';

test.each([
  ['ready', false, 'empty'],
  ['failed', false, 'offline'],
  ['failed', true, 'failed'],
  ['loading', true, 'loading'],
])('maps status=%s isOnline=%s to %s', (status, isOnline, expected) => {
  expect(getMissingOptionsCause(status, isOnline)).toBe(expected);
});
