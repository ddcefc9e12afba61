import {getTextColor} from './contrast.js';

test.each([
  ['#3366CC', '#FFFFFF'],
  ['#FFCE1F', '#000000'],
  ['#FF0000', '#000000'],
])('on %s uses %s text', (backgroundHex, expected) => {
  expect(getTextColor(backgroundHex)).toBe(expected);
});
