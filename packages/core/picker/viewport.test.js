import fc from 'fast-check';

import {
  createFittedViewport,
  mapPixelToPoint,
  mapPointToPixel,
  MAX_ZOOM,
  measurePinch,
  transformViewport,
} from './viewport.js';

const layout = {
  imageWidth: 1000,
  imageHeight: 500,
  viewWidth: 400,
  viewHeight: 400,
};
const fitted = createFittedViewport(layout);
const center = {x: 200, y: 200};

function zoomAt(point, zoomFactor) {
  return transformViewport(
    fitted,
    {from: point, to: point, zoomFactor},
    layout,
  );
}

describe('createFittedViewport', () => {
  it('centers the whole image in the view', () => {
    expect(fitted).toEqual({x: 0, y: 100, zoom: 1});
  });
});

describe('transformViewport', () => {
  it('keeps the pixel under the focal point while zooming', () => {
    const focalPoint = {x: 121, y: 191};

    const zoomed = zoomAt(focalPoint, 4);

    expect(mapPointToPixel(focalPoint, zoomed, layout)).toEqual(
      mapPointToPixel(focalPoint, fitted, layout),
    );
  });

  it.each([
    [0.1, 1],
    [100, MAX_ZOOM],
  ])('limits zoom factor %d to zoom %d', (zoomFactor, expectedZoom) => {
    expect(zoomAt(center, zoomFactor).zoom).toBe(expectedZoom);
  });

  it('pans by the movement of the focal point', () => {
    const movement = {from: center, to: {x: 230, y: 180}, zoomFactor: 1};

    const panned = transformViewport(zoomAt(center, 4), movement, layout);

    expect(panned).toEqual({x: -570, y: -220, zoom: 4});
  });

  it('stops panning at the edges of the image', () => {
    const movement = {from: center, to: {x: 5000, y: -5000}, zoomFactor: 1};

    const panned = transformViewport(zoomAt(center, 4), movement, layout);

    expect(panned).toEqual({x: 0, y: -400, zoom: 4});
  });
});

describe('mapPointToPixel', () => {
  it.each([
    ['the center', center, {x: 500, y: 250}],
    ['the top left margin', {x: -20, y: 10}, {x: 0, y: 0}],
    ['the bottom right corner', {x: 400, y: 300}, {x: 999, y: 499}],
  ])('maps %s to the nearest pixel', (_, point, expectedPixel) => {
    expect(mapPointToPixel(point, fitted, layout)).toEqual(expectedPixel);
  });

  it('maps a point outside the view to a visible pixel', () => {
    const pixel = mapPointToPixel({x: -90, y: 200}, zoomAt(center, 4), layout);

    expect(pixel).toEqual({x: 375, y: 250});
  });

  it('inverts mapPixelToPoint at every zoom level', () => {
    fc.assert(
      fc.property(
        fc.record({x: fc.nat({max: 999}), y: fc.nat({max: 499})}),
        fc.double({min: 1, max: MAX_ZOOM, noNaN: true}),
        (pixel, zoom) => {
          const viewport = zoomAt(mapPixelToPoint(pixel, fitted, layout), zoom);
          const point = mapPixelToPoint(pixel, viewport, layout);
          expect(mapPointToPixel(point, viewport, layout)).toEqual(pixel);
        },
      ),
      {seed: 1},
    );
  });
});

describe('measurePinch', () => {
  const origin = {x: 0, y: 0};

  it('returns the movement of the midpoint and the ratio of the spans', () => {
    const pinch = measurePinch(
      [origin, {x: 30, y: 40}],
      [origin, {x: 60, y: 80}],
    );

    expect(pinch).toMatchObject({
      from: {x: 15, y: 20},
      to: {x: 30, y: 40},
      zoomFactor: 2,
    });
  });

  it('returns a finite zoom factor for coincident touches', () => {
    expect(measurePinch([origin, origin], [origin, origin]).zoomFactor).toBe(1);
  });
});
