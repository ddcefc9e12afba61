import {
  COLORS,
  DURATIONS_MS,
  RADII,
  SIZES,
  SPACING,
  TEXT_STYLES,
} from '@huelark/core/theme/tokens';

const FONT_FAMILY = "'Inter Variable', system-ui, sans-serif";

// Text is sized in rem, so that it follows the browser's font size setting.
const formatRem = pixels => `${pixels / 16}rem`;
const formatPixels = pixels => `${pixels}px`;

const TOKEN_GROUPS = [
  ['color', COLORS, String],
  ['space', SPACING, formatPixels],
  ['radius', RADII, formatPixels],
  ['size', SIZES, formatPixels],
  ['duration', DURATIONS_MS, milliseconds => `${milliseconds}ms`],
  [
    'font',
    TEXT_STYLES,
    ({fontWeight, fontSize, lineHeight}) =>
      `${fontWeight} ${formatRem(fontSize)}/${formatRem(lineHeight)} ${FONT_FAMILY}`,
  ],
];

/** Defines each token as a custom property: `COLORS.textSecondary` is `--color-text-secondary`. */
export function applyTokens(element) {
  for (const [prefix, tokens, formatValue] of TOKEN_GROUPS) {
    for (const [name, value] of Object.entries(tokens)) {
      const kebabName = name.replace(/[A-Z]/g, '-$&').toLowerCase();
      element.style.setProperty(`--${prefix}-${kebabName}`, formatValue(value));
    }
  }
}
