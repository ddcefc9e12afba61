import {
  COLORS,
  DRAWING_COLORS,
  DURATIONS_MS,
  RADII,
  SIZES,
  SPACING,
  TEXT_STYLES,
} from '@huelark/core/theme/tokens';

export const colors = {...COLORS, transparent: 'transparent'};
export const spacing = SPACING;
export const radii = RADII;
export const sizes = {...SIZES, header: 48, tabBar: 56};
export const durationsMs = DURATIONS_MS;
export const drawingColors = DRAWING_COLORS;

/** Text follows the system size up to this factor. */
export const MAX_FONT_SCALE = 1.6;

// Android picks a bundled font by file name, so each weight is its own family.
export const fontFamilies = {
  400: 'Inter-Regular',
  500: 'Inter-Medium',
  600: 'Inter-SemiBold',
  700: 'Inter-Bold',
};

function createTextStyle({fontWeight, ...metrics}, overrides) {
  return {
    color: colors.text,
    fontFamily: fontFamilies[fontWeight],
    ...metrics,
    ...overrides,
  };
}

const {title, heading, price, body, cardTitle, caption} = TEXT_STYLES;

export const textStyles = {
  logo: createTextStyle(title, {letterSpacing: -1.2}),
  title: createTextStyle(title, {letterSpacing: -0.6}),
  heading: createTextStyle(heading, {letterSpacing: -0.3}),
  button: createTextStyle(price, {letterSpacing: -0.1}),
  price: createTextStyle(price, {letterSpacing: -0.2}),
  body: createTextStyle(body),
  bodyMedium: createTextStyle({...body, fontWeight: 500}),
  bodyStrong: createTextStyle({...body, fontWeight: 600}),
  cardTitle: createTextStyle(cardTitle, {letterSpacing: -0.2}),
  label: createTextStyle(cardTitle),
  chip: createTextStyle({fontSize: 13, lineHeight: 18, fontWeight: 500}),
  caption: createTextStyle(caption, {
    color: colors.caption,
    letterSpacing: -0.15,
  }),
  footnote: createTextStyle(
    {fontSize: 13, lineHeight: 18, fontWeight: 400},
    {color: colors.caption},
  ),
  overline: createTextStyle(
    {fontSize: 11, lineHeight: 16, fontWeight: 600},
    {color: colors.caption, letterSpacing: 0.6, textTransform: 'uppercase'},
  ),
  // The tab bar sets the color, and a weight that the family already has.
  tabLabel: {
    fontFamily: fontFamilies[500],
    fontSize: 11,
    fontWeight: 'normal',
    lineHeight: 14,
  },
};
