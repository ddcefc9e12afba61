import fc from 'fast-check';

import {convertHexToHsl} from './conversion.js';
import {createRandomColor} from './random.js';

const unitInterval = fc.double({
  min: 0,
  max: 1,
  maxExcluded: true,
  noNaN: true,
});

test('keeps saturation and lightness in range after rounding to hex', () => {
  const property = fc.property(
    fc.tuple(unitInterval, unitInterval, unitInterval),
    samples => {
      const hex = createRandomColor(() => samples.shift() ?? 0.5);

      const {saturation, lightness} = convertHexToHsl(hex);
      expect(saturation).toBeGreaterThanOrEqual(35);
      expect(saturation).toBeLessThanOrEqual(90);
      expect(lightness).toBeGreaterThanOrEqual(30);
      expect(lightness).toBeLessThanOrEqual(75);
    },
  );

  fc.assert(property, {seed: 1, numRuns: 2000});
});
