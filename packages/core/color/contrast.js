import Color from 'color';

const BLACK = '#000000';
const WHITE = '#FFFFFF';

/** Returns black or white, whichever has the higher WCAG contrast; it is always above 4.5:1. */
export function getTextColor(backgroundHex) {
  const background = Color(backgroundHex);
  return background.contrast(Color(WHITE)) >= background.contrast(Color(BLACK))
    ? WHITE
    : BLACK;
}

/** Returns an `rgba()` string with `opacity` from 0 to 1. */
export function applyOpacity(hex, opacity) {
  return Color(hex).alpha(opacity).string();
}
