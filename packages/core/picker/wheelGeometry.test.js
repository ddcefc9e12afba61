import fc from 'fast-check';

import {
  applyWheelPoint,
  createWheelLayout,
  getRingPoint,
  getSquarePoint,
  getWheelRegion,
} from './wheelGeometry.js';

const layout = createWheelLayout(300);
const hsv = {hue: 220, saturation: 75, brightness: 80};
const percentage = fc.integer({min: 0, max: 100});

describe('getWheelRegion', () => {
  it.each([
    ['the center', {x: 150, y: 150}, 'square'],
    ['the gap beside the square', {x: 150, y: 68}, 'square'],
    ['the gap beside the ring', {x: 150, y: 42}, 'ring'],
    ['the ring', {x: 150, y: 20}, 'ring'],
    ['a corner of the bounds', {x: 0, y: 0}, 'ring'],
  ])('maps %s to the nearer control', (_, point, expectedRegion) => {
    expect(getWheelRegion(point, layout)).toBe(expectedRegion);
  });

  it('maps every position of the square thumb to the square', () => {
    fc.assert(
      fc.property(percentage, percentage, (saturation, brightness) => {
        const point = getSquarePoint({saturation, brightness}, layout);
        expect(getWheelRegion(point, layout)).toBe('square');
      }),
      {seed: 1},
    );
  });
});

describe('applyWheelPoint', () => {
  it.each([
    [{x: 150, y: 0}, 0],
    [{x: 300, y: 150}, 90],
    [{x: 150, y: 300}, 180],
    [{x: 0, y: 150}, 270],
  ])('reads ring point %j as hue %d', (point, hue) => {
    expect(applyWheelPoint(hsv, 'ring', point, layout)).toEqual({...hsv, hue});
  });

  it.each([
    [{x: -50, y: -50}, 0, 100],
    [{x: 999, y: -50}, 100, 100],
    [{x: 999, y: 999}, 100, 0],
  ])('clamps point %j to the square', (point, saturation, brightness) => {
    expect(applyWheelPoint(hsv, 'square', point, layout)).toEqual({
      hue: hsv.hue,
      saturation,
      brightness,
    });
  });

  it('inverts getRingPoint', () => {
    fc.assert(
      fc.property(fc.integer({min: 0, max: 359}), hue => {
        const point = getRingPoint({hue}, layout);
        const result = applyWheelPoint(hsv, 'ring', point, layout);
        expect(result.hue).toBeCloseTo(hue);
      }),
      {seed: 1},
    );
  });

  it('inverts getSquarePoint', () => {
    fc.assert(
      fc.property(percentage, percentage, (saturation, brightness) => {
        const point = getSquarePoint({saturation, brightness}, layout);
        const result = applyWheelPoint(hsv, 'square', point, layout);
        expect(result.saturation).toBeCloseTo(saturation);
        expect(result.brightness).toBeCloseTo(brightness);
      }),
      {seed: 1},
    );
  });
});
