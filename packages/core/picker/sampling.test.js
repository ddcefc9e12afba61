import {getSampleArea, sampleColor} from './sampling.js';

function createBitmap(width, height, getRgba) {
  const pixels = Array.from({length: width * height}, (_, index) =>
    getRgba(index % width, Math.floor(index / width)),
  );
  return {data: Uint8Array.from(pixels.flat()), width, height};
}

describe('getSampleArea', () => {
  it.each([
    ['an interior pixel', {x: 10, y: 5}, {x: 8, y: 3}],
    ['the top left corner', {x: 0, y: 0}, {x: 0, y: 0}],
    ['the bottom right corner', {x: 19, y: 9}, {x: 15, y: 5}],
  ])('covers 5x5 pixels of the image at %s', (_, pixel, expectedOrigin) => {
    expect(getSampleArea(pixel, {width: 20, height: 10})).toEqual({
      ...expectedOrigin,
      width: 5,
      height: 5,
    });
  });

  it('covers all of an image smaller than 5x5', () => {
    expect(getSampleArea({x: 1, y: 0}, {width: 3, height: 1})).toEqual({
      x: 0,
      y: 0,
      width: 3,
      height: 1,
    });
  });
});

describe('sampleColor', () => {
  const gradient = createBitmap(20, 10, (x, y) => [x * 10, y * 10, 7, 255]);

  it.each([
    [{x: 10, y: 5}, '#643207'],
    [{x: 0, y: 0}, '#141407'],
    [{x: 19, y: 9}, '#AA4607'],
  ])('averages the area around %j to %s', (pixel, expectedHex) => {
    expect(sampleColor(gradient, pixel)).toBe(expectedHex);
  });

  it.each([
    [2, '#0A0A0A'],
    [3, '#000000'],
  ])('gives a pixel %d columns away a result of %s', (offset, expectedHex) => {
    const bitmap = createBitmap(11, 11, (x, y) =>
      x === 5 + offset && y === 5 ? [250, 250, 250, 255] : [0, 0, 0, 255],
    );

    expect(sampleColor(bitmap, {x: 5, y: 5})).toBe(expectedHex);
  });

  it('composites transparent pixels over white', () => {
    const bitmap = createBitmap(5, 5, () => [0, 0, 0, 0]);

    expect(sampleColor(bitmap, {x: 2, y: 2})).toBe('#FFFFFF');
  });
});
