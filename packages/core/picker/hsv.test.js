import fc from 'fast-check';

import {convertHexToHsv, convertHsvToHex, formatRgbAsHex} from './hsv.js';

describe('convertHsvToHex', () => {
  it.each([
    [0, 100, 100, '#FF0000'],
    [120, 100, 100, '#00FF00'],
    [360, 100, 100, '#FF0000'],
    [220, 75, 80, '#3366CC'],
    [220, 0, 100, '#FFFFFF'],
    [220, 100, 0, '#000000'],
  ])('converts %d, %d, %d to %s', (hue, saturation, brightness, hex) => {
    expect(convertHsvToHex({hue, saturation, brightness})).toBe(hex);
  });

  it('inverts convertHexToHsv without changing any color', () => {
    const channel = fc.integer({min: 0, max: 255});
    fc.assert(
      fc.property(fc.tuple(channel, channel, channel), channels => {
        const hex = formatRgbAsHex(channels);
        expect(convertHsvToHex(convertHexToHsv(hex))).toBe(hex);
      }),
      {seed: 1, numRuns: 2000},
    );
  });
});

describe('convertHexToHsv', () => {
  it('uses the fallback hue for a gray', () => {
    expect(convertHexToHsv('#808080', 220).hue).toBe(220);
  });

  it('ignores the fallback hue for a chromatic color', () => {
    expect(convertHexToHsv('#FF0000', 220).hue).toBe(0);
  });
});
