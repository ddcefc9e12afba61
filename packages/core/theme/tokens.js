// Design tokens of both clients. Lengths are points on the phone and CSS pixels on the web.

export const COLORS = {
  text: '#1A1A1A',
  textSecondary: '#555555',
  caption: '#6B6B6B',
  surface: '#FFFFFF',
  tile: '#F7F7F7',
  divider: '#EDEDED',
  controlBorder: '#D1D1D1',
  accent: '#006F6A',
  accentTint: '#F2F8F8',
  primary: '#FFCE1F',
  error: '#B00B45',
  swatchHairline: 'rgba(0, 0, 0, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.5)',
};

export const SPACING = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  lg: 20,
  xl: 24,
  xxl: 32,
};

export const RADII = {tile: 4, control: 8, sheet: 16, full: 999};

export const TEXT_STYLES = {
  title: {fontSize: 26, lineHeight: 32, fontWeight: 700},
  heading: {fontSize: 19, lineHeight: 24, fontWeight: 700},
  price: {fontSize: 16, lineHeight: 22, fontWeight: 600},
  body: {fontSize: 15, lineHeight: 21, fontWeight: 400},
  cardTitle: {fontSize: 14, lineHeight: 19, fontWeight: 600},
  caption: {fontSize: 12, lineHeight: 17, fontWeight: 400},
};

export const SIZES = {touchTarget: 44, button: 50, iconStroke: 1.75};

export const DURATIONS_MS = {sheet: 300, skeletonDelay: 100};

/** The dots of the Analyze icon, clockwise from the top. */
export const DOTTED_RING_COLORS = [
  '#D8572A',
  '#E9A23B',
  '#8A9A3B',
  '#2A9D8F',
  '#3366CC',
  '#7B4FB8',
  '#C2408A',
  '#E8627C',
];

/** The three paint cards of an empty state (bright) or an error state (muted). */
export const DRAWING_COLORS = {
  bright: ['#2A9D8F', '#E9A23B', '#D8572A'],
  muted: ['#B4B4B4', '#9A9A9A', '#7E7E7E'],
};

/** The colors of the three products pictured on the start screen. */
export const SAMPLE_COLORS = {
  dress: '#B5532A',
  polish: '#DC3F78',
  sweater: '#2F6B62',
};
