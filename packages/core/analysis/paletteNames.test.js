import {readFileSync} from 'node:fs';

import {getColorName} from '../color/names.js';

// Relative to the repository.
const PALETTES_PATH = 'server/src/huelark/analysis/palettes.py';

const palettes = [
  ...readFileSync(PALETTES_PATH, 'utf8').matchAll(
    /SubSeason\.(\w+): \(([^)]+)\)/g,
  ),
].map(([, subSeason, source]) => [subSeason, source.match(/#[0-9A-F]{6}/g)]);

test.each(palettes)(
  'gives the colors of the server’s %s palette 12 distinct names',
  (_subSeason, colorHexes) => {
    expect(new Set(colorHexes.map(getColorName)).size).toBe(12);
  },
);
