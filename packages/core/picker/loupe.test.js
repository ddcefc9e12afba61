import fc from 'fast-check';

import {FINGER_CLEARANCE, getLoupeCenter, LOUPE_RADIUS} from './loupe.js';

// The photo view of a 320 pt wide phone.
const layout = {viewWidth: 288, viewHeight: 240};
const viewPoint = fc.record({
  x: fc.nat({max: layout.viewWidth}),
  y: fc.nat({max: layout.viewHeight}),
});

describe('getLoupeCenter', () => {
  it('is directly above a point with room above it', () => {
    expect(getLoupeCenter({x: 150, y: 200}, layout)).toEqual({x: 150, y: 120});
  });

  it('never overlaps the finger', () => {
    fc.assert(
      fc.property(viewPoint, point => {
        const {x, y} = getLoupeCenter(point, layout);
        const gap = Math.hypot(x - point.x, y - point.y) - LOUPE_RADIUS;
        expect(Math.round(gap)).toBeGreaterThanOrEqual(FINGER_CLEARANCE);
      }),
      {seed: 1, numRuns: 1000},
    );
  });

  it('keeps the whole loupe inside the view', () => {
    fc.assert(
      fc.property(viewPoint, point => {
        const {x, y} = getLoupeCenter(point, layout);
        const margins = [x, y, layout.viewWidth - x, layout.viewHeight - y];
        expect(Math.min(...margins)).toBeGreaterThanOrEqual(LOUPE_RADIUS);
      }),
      {seed: 1},
    );
  });
});
