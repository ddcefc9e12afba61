import {describeSearchColors} from './text.js';

test.each([
  ['single', ['#3366CC'], '#3366CC'],
  ['random', ['#3366CC'], '#3366CC · Random'],
  ['palette', ['#3366CC', '#3366CD', '#CC9933'], 'Cobalt blue, Mustard'],
])('describes the colors of a %s search', (kind, colors, expected) => {
  expect(describeSearchColors({kind, colors})).toBe(expected);
});
