import seedrandom from 'seedrandom';
import {createNoise2D} from 'simplex-noise';

export const TAU = 2 * Math.PI;

/** Simplex noise in [-1, 1], with features about one unit apart. */
export const noise = createNoise2D(seedrandom('studio'));

export const clamp = (value, min = 0, max = 1) =>
  Math.min(Math.max(value, min), max);

export const lerp = (from, to, ratio) => from + (to - from) * ratio;

export const fract = value => value - Math.floor(value);

export const gaussian = value => Math.exp(-value * value);

export const toRadians = degrees => (degrees * Math.PI) / 180;

export function smoothstep(from, to, value) {
  const ratio = clamp((value - from) / (to - from));
  return ratio * ratio * (3 - 2 * ratio);
}

export const createRange = count =>
  Array.from({length: count}, (_, index) => index);

export const addScaled = (first, second, factor = 1) =>
  first.map((value, axis) => value + second[axis] * factor);

export const subtract = (first, second) => addScaled(first, second, -1);

export const cross = ([ax, ay, az], [bx, by, bz]) => [
  ay * bz - az * by,
  az * bx - ax * bz,
  ax * by - ay * bx,
];

export function normalizeVector(vector) {
  const length = Math.hypot(...vector) || 1;
  return vector.map(value => value / length);
}

export function rotatePoint(x, y, degrees) {
  const cos = Math.cos(toRadians(degrees));
  const sin = Math.sin(toRadians(degrees));
  return [x * cos - y * sin, x * sin + y * cos];
}
