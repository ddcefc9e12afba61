export const AUTUMN_PALETTE = [
  '#B04E22',
  '#C4882A',
  '#75762E',
  '#1F5F56',
  '#9A3A2C',
  '#BC8F58',
  '#5E4438',
  '#CC6C4C',
  '#27522D',
  '#1D5A6E',
  '#F3E7C9',
  '#6A2F55',
];

export function createProduct(overrides = {}) {
  return {
    id: 'product-1',
    title: 'Silk tie',
    retailer: 'Northgate',
    priceAmount: 39.5,
    currency: 'USD',
    imageUrl: 'https://northgate.example/tie.jpg',
    productUrl: 'https://northgate.example/tie',
    colorHex: '#1B2C3D',
    category: 'clothing',
    deltaE: 2.4,
    ...overrides,
  };
}

export function createAnalysisResult(overrides = {}) {
  return {
    skinHex: '#C68E6B',
    hairHex: '#3A2A21',
    eyeHex: '#5C4A2A',
    season: 'autumn',
    subSeason: 'deep_autumn',
    undertone: 'warm',
    depth: 'deep',
    contrast: 'medium',
    palette: AUTUMN_PALETTE,
    warnings: [],
    ...overrides,
  };
}

export function createProfile(overrides = {}) {
  const {skinHex, hairHex, eyeHex, season, subSeason, palette} =
    createAnalysisResult();
  return {
    id: 'profile-1',
    label: 'Me',
    subject: 'self',
    skinHex,
    hairHex,
    eyeHex,
    season,
    subSeason,
    palette,
    department: null,
    createdAt: '2027-01-10T12:00:00.000Z',
    updatedAt: '2027-01-10T12:00:00.000Z',
    ...overrides,
  };
}
