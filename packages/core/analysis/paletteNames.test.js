import {getColorName} from '../color/names.js';
import {readServerPalettes} from '../testing/readServerPalettes.js';

test.each(Object.entries(readServerPalettes()))(
  'gives the colors of the server’s %s palette 12 distinct names',
  (_subSeason, colorHexes) => {
    expect(new Set(colorHexes.map(getColorName)).size).toBe(12);
  },
);
