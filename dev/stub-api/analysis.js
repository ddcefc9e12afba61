import {ApiError, createValidationError} from './errors.js';
import {parseHexColor} from './products.js';

const FEATURE_COLORS = {
  skinHex: '#C68E6A',
  hairHex: '#3B2A20',
  eyeHex: '#5C4A28',
};

const SEASON_RESULTS = {
  spring: {
    subSeason: 'warm_spring',
    undertone: 'warm',
    depth: 'light',
    contrast: 'medium',
    palette:
      '#F5705A #FFA552 #F9CF4F #9CC84B #3FB57A #2BB8B3 #4FA3DC #8F7BD1 #F58A94 #E5452F #C99A5B #FBF0D5'.split(
        ' ',
      ),
  },
  summer: {
    subSeason: 'cool_summer',
    undertone: 'cool',
    depth: 'medium',
    contrast: 'low',
    palette:
      '#8FA9D0 #C5A3C4 #D98BA0 #7FB5B0 #5F6F96 #E8D5DF #9C8FB8 #A9C4D8 #B55A7A #6F9189 #8A8A99 #F0EDE9'.split(
        ' ',
      ),
  },
  autumn: {
    subSeason: 'warm_autumn',
    undertone: 'warm',
    depth: 'medium',
    contrast: 'medium',
    palette:
      '#B5532A #C98A2B #7A7F35 #2F6B62 #8C3B2E #D9A679 #5B4232 #E07B53 #3F5A3A #1F5566 #EAD9B5 #6E3F55'.split(
        ' ',
      ),
  },
  winter: {
    subSeason: 'cool_winter',
    undertone: 'cool',
    depth: 'deep',
    contrast: 'high',
    palette:
      '#0B3FA8 #C8102E #007A5E #5B2A86 #E0218A #111111 #F4F6FA #0093C9 #7A0C3C #1B2452 #BFE3F2 #F4EC4A'.split(
        ' ',
      ),
  },
};

/** Answers `POST /analysis` with a fixed result; the photo is not read. */
export function getAnalysis({mode, warnings}) {
  if (mode === 'no_face' || mode === 'multi_face') {
    throw new ApiError(422, mode, `Stub mode is "${mode}"`);
  }
  return {...getPalette(FEATURE_COLORS), warnings};
}

/** Answers `POST /palettes` with the fixed result of the chosen season. */
export function getPalette({skinHex, hairHex, eyeHex, season} = {}) {
  const resultSeason = season ?? 'autumn';
  if (!Object.hasOwn(SEASON_RESULTS, resultSeason)) {
    throw createValidationError(
      'season',
      season,
      `one of ${Object.keys(SEASON_RESULTS).join(', ')}`,
    );
  }
  return {
    skinHex: parseHexColor('skinHex', skinHex),
    hairHex: parseHexColor('hairHex', hairHex),
    eyeHex: parseHexColor('eyeHex', eyeHex),
    season: resultSeason,
    ...SEASON_RESULTS[resultSeason],
    warnings: [],
  };
}
