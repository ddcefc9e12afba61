import {convertHexToHsl, convertHslToHex} from './conversion.js';

const SATURATION_RANGE = {min: 35, max: 90};
const LIGHTNESS_RANGE = {min: 30, max: 75};

function sampleRange({min, max}, random) {
  return min + random() * (max - min);
}

function isInRange(value, {min, max}) {
  return value >= min && value <= max;
}

/**
 * Returns a color that is never near white, black or gray.
 *
 * @param {() => number} random Returns a number in [0, 1).
 */
export function createRandomColor(random = Math.random) {
  const hue = Math.floor(random() * 360);
  for (;;) {
    const hex = convertHslToHex({
      hue,
      saturation: sampleRange(SATURATION_RANGE, random),
      lightness: sampleRange(LIGHTNESS_RANGE, random),
    });
    // Rounding to 8 bits a channel can push a sample just past a limit.
    const {saturation, lightness} = convertHexToHsl(hex);
    if (
      isInRange(saturation, SATURATION_RANGE) &&
      isInRange(lightness, LIGHTNESS_RANGE)
    ) {
      return hex;
    }
  }
}
