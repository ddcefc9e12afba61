import fc from 'fast-check';

import {createShareUrl, parseShareUrl} from './shareLink.js';

const hexColor = fc
  .integer({min: 0, max: 0xffffff})
  .map(value => `#${value.toString(16).padStart(6, '0').toUpperCase()}`);

test('joins the colors with hyphens under /c/', () => {
  expect(
    createShareUrl('https://huelark.example/', ['#3366CC', '#CC9933']),
  ).toBe('https://huelark.example/c/3366CC-CC9933');
});

test.each([
  '/c/3366cc',
  '/c/3366CC-3366cc',
  'https://huelark.example/c/3366CC/',
  'https://huelark.example/c/3366CC?utm_source=chat#top',
])('parses %s', url => {
  expect(parseShareUrl(url)).toEqual(['#3366CC']);
});

test.each([
  '/c/',
  '/c/12345',
  '/c/3366CC-',
  '/c/3366CG',
  '/c/3366CC/more',
  '/other/c/3366CC',
  `/c/${Array(13).fill('3366CC').join('-')}`,
])('rejects %s', url => {
  expect(parseShareUrl(url)).toBeNull();
});

test('parses every link that it creates', () => {
  const property = fc.property(
    fc.uniqueArray(hexColor, {minLength: 1, maxLength: 12}),
    colors => {
      const url = createShareUrl('https://huelark.example', colors);

      expect(parseShareUrl(url)).toEqual(colors);
    },
  );

  fc.assert(property, {seed: 1});
});

test('returns only valid colors for arbitrary text', () => {
  const segment = fc.oneof(
    fc.string({unit: 'binary'}),
    hexColor.map(hex => hex.slice(1)),
  );
  const property = fc.property(fc.array(segment), segments => {
    const colors = parseShareUrl(`/c/${segments.join('-')}`) ?? [];

    expect(colors.join('')).toMatch(/^(#[0-9A-F]{6}){0,12}$/);
  });

  fc.assert(property, {seed: 1, numRuns: 1000});
});
