import {clamp} from './clamp.js';
import {formatRgbAsHex} from './hsv.js';

export const SAMPLE_SIZE = 5;

const BYTES_PER_PIXEL = 4;
const ALPHA_OFFSET = 3;
const WHITE_CHANNEL = 255;

export function getCenterPixel({width, height}) {
  return {x: Math.floor(width / 2), y: Math.floor(height / 2)};
}

/**
 * Returns the 5x5 pixel area centered on `pixel`. At an edge the area shifts
 * inward, so that every sample averages the same number of pixels.
 */
export function getSampleArea(pixel, imageSize) {
  'worklet';
  const width = Math.min(SAMPLE_SIZE, imageSize.width);
  const height = Math.min(SAMPLE_SIZE, imageSize.height);
  const radius = (SAMPLE_SIZE - 1) / 2;
  return {
    x: clamp(pixel.x - radius, 0, imageSize.width - width),
    y: clamp(pixel.y - radius, 0, imageSize.height - height),
    width,
    height,
  };
}

/**
 * Returns the mean color of the area around `pixel` as '#RRGGBB'. `bitmap` is
 * `{data, width, height}` with unpremultiplied sRGB RGBA bytes, as in the DOM's
 * ImageData. Translucent pixels are composited over white, as they are shown.
 */
export function sampleColor(bitmap, pixel) {
  const area = getSampleArea(pixel, bitmap);
  const sums = [0, 0, 0];
  for (let y = area.y; y < area.y + area.height; y++) {
    for (let x = area.x; x < area.x + area.width; x++) {
      const offset = (y * bitmap.width + x) * BYTES_PER_PIXEL;
      const alpha = bitmap.data[offset + ALPHA_OFFSET] / 255;
      for (let channel = 0; channel < sums.length; channel++) {
        sums[channel] +=
          bitmap.data[offset + channel] * alpha + WHITE_CHANNEL * (1 - alpha);
      }
    }
  }
  return formatRgbAsHex(sums.map(sum => sum / (area.width * area.height)));
}
