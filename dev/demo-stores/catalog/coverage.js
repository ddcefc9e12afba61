import {readFileSync} from 'node:fs';

import {createRandomColor} from '@huelark/core/color/random';
import seedrandom from 'seedrandom';

import {MAX_DELTA_E, rankByColor} from './similarity.js';

export const PAGE_SIZE = 24;

// Relative to the repository.
const PALETTES_PATH = 'server/src/huelark/analysis/palettes.py';

/** The colors that people search for, by where they come from. */
export function createColorSets(randomColorCount) {
  const random = seedrandom('coverage');
  return {
    random: Array.from({length: randomColorCount}, () =>
      createRandomColor(random),
    ),
    palette: readFileSync(PALETTES_PATH, 'utf8').match(/#[0-9A-F]{6}/g),
    neutral: [
      '#000000',
      '#FFFFFF',
      '#808080',
      '#36454F',
      '#C0C0C0',
      '#F5F5DC',
      '#C19A6B',
      '#5C4033',
    ],
    pastel: ['#FFD1DC', '#E6E6FA', '#BDFCC9', '#BFEFFF', '#FFFACD', '#FFDAB9'],
    deep: ['#000080', '#1A2B3C', '#800020', '#013220', '#301934', '#004953'],
    primary: ['#FF0000', '#00FF00', '#0000FF', '#FFFF00', '#00FFFF', '#FF00FF'],
  };
}

/** Counts the matches of `colorHex`, and the items and stores on its first page. */
export function measureCoverage(products, colorHex) {
  const matches = rankByColor(products, colorHex, MAX_DELTA_E);
  const page = matches.slice(0, PAGE_SIZE).map(match => match.product);
  return {
    colorHex,
    matchCount: matches.length,
    itemCount: new Set(page.map(product => product.item)).size,
    storeCount: new Set(page.map(product => product.store)).size,
  };
}
