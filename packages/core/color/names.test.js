import {getColorName} from './names.js';
import {HEX_BY_COLOR_NAME} from './nameTable.js';

test.each([
  ['#3366CC', 'Cobalt blue'],
  ['#000000', 'Black'],
  ['#FEFEFE', 'White'],
  ['#777777', 'Gray'],
  ['#1B2450', 'Navy'],
  ['#FF0000', 'Bright red'],
])('names %s "%s"', (hex, expected) => {
  expect(getColorName(hex)).toBe(expected);
});

test('gives each named color its own name', () => {
  expect(Object.values(HEX_BY_COLOR_NAME).map(getColorName)).toEqual(
    Object.keys(HEX_BY_COLOR_NAME),
  );
});
