import {parseHex} from './hex.js';

test.each([
  ['#1a2b3c', '#1A2B3C'],
  ['1A2B3C', '#1A2B3C'],
  ['  #ffffff ', '#FFFFFF'],
])('normalizes %j to %s', (text, expected) => {
  expect(parseHex(text)).toBe(expected);
});

test.each(['', '#12345', '#1234567', '#12345G', '##123456', '#FFF', '12 3456'])(
  'rejects %j',
  text => {
    expect(parseHex(text)).toBeNull();
  },
);
