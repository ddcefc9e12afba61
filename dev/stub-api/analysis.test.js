import {readServerPalettes} from '@huelark/core/testing/readServerPalettes';

import {getPalette} from './analysis.js';

const FEATURE_COLORS = {
  skinHex: '#C68E6A',
  hairHex: '#3B2A20',
  eyeHex: '#5C4A28',
};

test.each(['spring', 'summer', 'autumn', 'winter'])(
  'returns the server’s palette for %s',
  season => {
    const {palette, subSeason} = getPalette({...FEATURE_COLORS, season});

    expect(palette).toEqual(readServerPalettes()[subSeason]);
  },
);
