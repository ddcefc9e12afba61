import {createStroke} from './engine/details.js';
import {toPoints} from './engine/paths.js';

// Single strokes on a 10 by 10 grid, so that labels need no installed font.
const GLYPHS = {
  A: 'M0.5 10 L5 0 L9.5 10 L8.2 7 H1.8',
  B: 'M2 10 V0 H5 C9 0 9 4.6 5 4.6 H2 H5.5 C10 4.6 10 10 5.5 10 Z',
  C: 'M9 1.5 C6 -1.5 0.5 0.5 0.5 5 S6 11.5 9 8.5',
  E: 'M8 0 H2 V5 H7.5 H2 V10 H8',
  I: 'M5 0 V10',
  L: 'M2.5 0 V10 H8.5',
  M: 'M0 10 V0 L5 9 L10 0 V10',
  N: 'M1 10 V0 L9 10 V0',
  O: 'M5 0 C11.6 0 11.6 10 5 10 C-1.6 10 -1.6 0 5 0',
  Q: 'M5 10 C-1.6 10 -1.6 0 5 0 C11.6 0 11.6 10 5 10 L10 11',
  R: 'M2 10 V0 H5 C9.5 0 9.5 5.5 5 5.5 H2 H5 L8.5 10',
  T: 'M1 0 H9 H5 V10',
  U: 'M1.2 0 V6 C1.2 11.4 8.8 11.4 8.8 6 V0',
};
const ADVANCE = 1.35;
const OVERSAMPLING = 6;

/** Returns panel details that print `text`, centered on `x`, with capitals `size` high from `y`. */
export function createLettering(text, {x, y, size, material}) {
  const left = x - (size * (ADVANCE * (text.length - 1) + 1)) / 2;
  return [...text].map((letter, index) => {
    // Paths are sampled once per unit, which is too coarse for a glyph at its own scale.
    const enlarged = GLYPHS[letter].replace(
      /[\d.]+/g,
      value => value * OVERSAMPLING,
    );
    const scale = size / 10 / OVERSAMPLING;
    const points = toPoints(enlarged).map(([glyphX, glyphY]) => [
      left + index * size * ADVANCE + glyphX * scale,
      y + glyphY * scale,
    ]);
    return createStroke(points, Math.max(size * 0.11, 1), material);
  });
}
