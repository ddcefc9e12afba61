import {getColorName} from '../color/names.js';

export const EMPTY_HISTORY_TEXT = {
  title: 'No searches yet',
  message: 'Every color you shop is kept here, so you can come back to it.',
};

export const CLEAR_HISTORY_TEXT = {
  title: 'Clear all history?',
  message:
    'This removes every search from this device. Your saved palettes stay.',
  confirmLabel: 'Clear history',
};

/** Returns the line under an entry's title: a palette's color names, or one color's code. */
export function describeSearchColors({kind, colors}) {
  if (colors.length > 1) {
    return [...new Set(colors.map(getColorName))].join(', ');
  }
  return kind === 'random' ? `${colors[0]} · Random` : colors[0];
}
