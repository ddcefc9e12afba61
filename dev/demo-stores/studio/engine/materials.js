import {fract, gaussian, noise, smoothstep, TAU} from './math.js';
import {parseLinearRgb} from '../../images/srgb.js';

/**
 * - `tint`: the share of the product's color; the rest is `color`
 * - `gloss`, `roughness`: the strength and the blur of reflections
 * - `sheen`: white light scattered by fibers; `luster`: a highlight in the product's color
 * - `texture(x, y)`: a value in about [-1, 1], scaled by `bumpHeight` for relief and `mottling` for albedo
 */
export function createMaterial({color, ...properties}) {
  return {
    tint: color ? 0 : 1,
    rgb: parseLinearRgb(color ?? '#000000'),
    isMetal: false,
    gloss: 0,
    roughness: 0.5,
    sheen: 0,
    luster: 0,
    bumpHeight: 0,
    mottling: 0,
    ...properties,
  };
}

const createCloth = (texture, bumpHeight, mottling, properties) =>
  createMaterial({texture, bumpHeight, mottling, sheen: 1, ...properties});

export const sampleFibers = (x, y) =>
  0.7 * noise(x / 1.3, y / 1.3) + 0.3 * noise(x / 4, y / 3);

/** Columns of V-shaped stitches, `size` wide. */
export function sampleKnit(x, y, size) {
  const across = Math.abs(fract(x / size) - 0.5) * 2;
  const leg = Math.sin(Math.PI * across) ** 0.7;
  const loop = Math.abs(Math.sin(Math.PI * (y / (size * 0.72) + across * 0.9)));
  return leg * (0.7 + loop) - 1 + 0.35 * sampleFibers(x, y);
}

function sampleLinen(x, y) {
  const slubs = noise(x / 1.5, y / 22) + noise(x / 26, y / 1.5 + 50);
  return 0.5 * slubs + 0.45 * Math.sin(x * 1.9) * Math.sin(y * 1.9);
}

const sampleTwill = (x, y) =>
  0.5 * Math.sin((x + y) * 1.45) + 0.6 * sampleFibers(x, y);

const sampleRib = pitch => (x, y) =>
  2 * Math.abs(Math.sin((Math.PI * x) / pitch)) ** 0.8 -
  1.3 +
  0.3 * sampleFibers(x, y);

const samplePebbles = (x, y) =>
  Math.abs(noise(x / 4.2, y / 4.2)) ** 0.6 * 2 - 1;

const sampleSpeckles = (x, y) =>
  0.07 * noise(x / 50, y / 40) -
  smoothstep(0.74, 0.92, noise(x / 4, y / 4)) *
    gaussian(noise(x / 11, y / 11) * 3);

export const JERSEY = createCloth(sampleFibers, 0.07, 0.07);
export const FLEECE = createCloth(sampleFibers, 0.12, 0.1);
export const CREPE = createCloth(sampleFibers, 0.05, 0.04, {luster: 0.12});
export const TWILL = createCloth(sampleTwill, 0.08, 0.08);
export const OXFORD = createCloth(sampleLinen, 0.04, 0.07);
export const LINEN = createCloth(sampleLinen, 0.16, 0.2);
export const WOOL = createCloth(sampleFibers, 0.2, 0.16);
export const TERRY = createCloth((x, y) => noise(x / 3, y / 2.6), 0.6, 0.2);
export const FINE_RIB = createCloth(sampleRib(3.2), 0.22, 0.13);
export const RIB = createCloth(sampleRib(5.5), 0.6, 0.22);
export const KNIT = createCloth((x, y) => sampleKnit(x, y, 5.2), 0.35, 0.2);
export const SUEDE = createCloth(
  (x, y) => 0.6 * sampleFibers(x, y) + 0.35 * noise(x / 22, y / 12),
  0.1,
  0.12,
);
export const SATIN = createMaterial({gloss: 0.3, roughness: 0.6, luster: 1});
export const SILK_TWILL = createMaterial({
  texture: (x, y) => Math.sin(((x + y) * TAU) / 5.5),
  bumpHeight: 0.14,
  mottling: 0.1,
  sheen: 1,
  luster: 0.5,
});
export const NYLON = createMaterial({
  gloss: 0.35,
  roughness: 0.65,
  luster: 0.2,
});
export const LEATHER = createMaterial({
  texture: sampleFibers,
  bumpHeight: 0.025,
  mottling: 0.03,
  gloss: 0.6,
  roughness: 0.45,
});
export const PEBBLED_LEATHER = createMaterial({
  texture: samplePebbles,
  bumpHeight: 0.11,
  mottling: 0.04,
  gloss: 0.5,
  roughness: 0.55,
});
export const LACQUER = createMaterial({gloss: 1, roughness: 0.06});
export const GLAZE = createMaterial({
  texture: sampleSpeckles,
  bumpHeight: 0.08,
  mottling: 0.5,
  gloss: 0.6,
  roughness: 0.08,
});

export const BRASS = createMaterial({
  color: '#E6C384',
  isMetal: true,
  roughness: 0.2,
});
export const STEEL = createMaterial({
  color: '#D5D6D8',
  isMetal: true,
  roughness: 0.25,
});
export const BLACK_PLASTIC = createMaterial({
  color: '#121214',
  gloss: 1,
  roughness: 0.08,
});
export const HORN = createMaterial({
  color: '#33251C',
  gloss: 0.7,
  roughness: 0.3,
});
export const PEARL = createMaterial({
  color: '#ECE8DF',
  gloss: 0.7,
  roughness: 0.3,
});
export const WHITE_COTTON = createCloth(sampleTwill, 0.15, 0.07, {
  color: '#E8E4DB',
});
export const PAPER = createCloth(sampleFibers, 0.04, 0.03, {color: '#E9E1D1'});
export const INK = createMaterial({color: '#4A4540'});
export const CLAY = createCloth(sampleSpeckles, 0.1, 0.6, {color: '#CDB99E'});
export const GLASS = createMaterial({
  color: '#E4E9EA',
  tint: 0.2,
  gloss: 1,
  roughness: 0.05,
});
export const TINTED_GLASS = createMaterial({
  color: '#E4E9EA',
  tint: 0.8,
  gloss: 1,
  roughness: 0.05,
});
export const WHITE_PRINT = createMaterial({color: '#F8F6F1'});
