import {formatDay} from './date.js';

const NOW = new Date(2027, 2, 1, 0, 5);

test.each([
  [new Date(2027, 2, 1, 0, 0), /^Today$/],
  [new Date(2027, 1, 28, 23, 59), /^Yesterday$/],
  [new Date(2027, 1, 27), /^\D*27\D*$/],
  [new Date(2026, 11, 18), /2026/],
])('formats %s as %s', (date, expectedPattern) => {
  expect(formatDay(date.toISOString(), NOW)).toMatch(expectedPattern);
});
