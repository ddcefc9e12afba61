import {ApiError, assertOneOf} from './errors.js';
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
    palette: [
      '#F5705A',
      '#DE3A2B',
      '#F7933A',
      '#F5C53D',
      '#6DB04B',
      '#2DB8B0',
      '#5B92DB',
      '#FBB991',
      '#F8EBCB',
      '#C49A62',
      '#8C5A2E',
      '#22497A',
    ],
  },
  summer: {
    subSeason: 'cool_summer',
    undertone: 'cool',
    depth: 'medium',
    contrast: 'low',
    palette: [
      '#5382BD',
      '#B53C68',
      '#D97F9E',
      '#A374B3',
      '#6B4478',
      '#2F8F8A',
      '#9CC3E4',
      '#969CD9',
      '#F2F2F4',
      '#97A3AF',
      '#626E7E',
      '#263259',
    ],
  },
  autumn: {
    subSeason: 'warm_autumn',
    undertone: 'warm',
    depth: 'medium',
    contrast: 'medium',
    palette: [
      '#B04E24',
      '#DC7C2C',
      '#D0A125',
      '#932E25',
      '#7C8434',
      '#37592F',
      '#1B7473',
      '#E58C70',
      '#F3E5C6',
      '#B88F5C',
      '#7D4F28',
      '#47301F',
    ],
  },
  winter: {
    subSeason: 'cool_winter',
    undertone: 'cool',
    depth: 'deep',
    contrast: 'high',
    palette: [
      '#2450BE',
      '#CE2B88',
      '#BA123A',
      '#6A329F',
      '#04866A',
      '#1A8CCB',
      '#C6E0F5',
      '#F8DEE9',
      '#FFFFFF',
      '#92979F',
      '#18264F',
      '#121214',
    ],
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
  assertOneOf('season', resultSeason, Object.keys(SEASON_RESULTS));
  return {
    skinHex: parseHexColor('skinHex', skinHex),
    hairHex: parseHexColor('hairHex', hairHex),
    eyeHex: parseHexColor('eyeHex', eyeHex),
    season: resultSeason,
    ...SEASON_RESULTS[resultSeason],
    warnings: [],
  };
}
