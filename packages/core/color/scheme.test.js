import {
  createScheme,
  listAlternativeColors,
  listSchemeGroups,
} from './scheme.js';

test('shifts lightness by -30 to +30 for the shades', () => {
  expect(createScheme('#3366CC').shades).toEqual([
    '#142952',
    '#24478F',
    '#3366CC',
    '#7094DB',
    '#ADC2EB',
  ]);
});

test('rotates hue by 15 and 30 degrees for the related colors', () => {
  expect(createScheme('#3366CC').related).toEqual([
    '#33B3CC',
    '#338CCC',
    '#3340CC',
    '#4D33CC',
  ]);
});

test('rotates hue by 180, 150 and 210 degrees for the complements', () => {
  expect(createScheme('#3366CC').complements).toEqual([
    '#CC9933',
    '#CC4D33',
    '#B3CC33',
  ]);
});

test.each([
  ['#000000', 0, '#0D0D0D'],
  ['#FFFFFF', 4, '#F2F2F2'],
])('clamps the lightness of the shades of %s', (hex, index, expected) => {
  expect(createScheme(hex).shades[index]).toBe(expected);
});

test.each([
  ['#858080', ['Darker / Lighter']],
  ['#8A7A7A', ['Darker / Lighter', 'Related Colors', 'Complements']],
])('applies the 5%% saturation threshold to %s', (hex, expectedTitles) => {
  const groups = listSchemeGroups(createScheme(hex));

  expect(groups.map(group => group.title)).toEqual(expectedTitles);
});

test('offers the other shades as alternatives to a gray', () => {
  expect(listAlternativeColors('#808080')).toEqual([
    '#343434',
    '#5A5A5A',
    '#A6A6A6',
    '#CDCDCD',
  ]);
});
