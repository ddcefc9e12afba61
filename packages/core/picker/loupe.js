import {clamp} from './clamp.js';

export const LOUPE_RADIUS = 52;
/** The size of one image pixel inside the loupe, in view points. */
export const LOUPE_PIXEL_SIZE = 5;
/** The radius of a fingertip, which the loupe stays outside of. */
export const FINGER_CLEARANCE = 28;

const VIEW_MARGIN = 4;

/**
 * Returns the loupe's center: above `point`, or beside it where there is no
 * room above. It is never below, where the hand is.
 */
export function getLoupeCenter(point, {viewWidth, viewHeight}) {
  'worklet';
  const inset = LOUPE_RADIUS + VIEW_MARGIN;
  const distance = LOUPE_RADIUS + FINGER_CLEARANCE;
  const y = clamp(point.y - distance, inset, viewHeight - inset);
  // Near the top the loupe slides around the finger, toward the wider side.
  const rise = clamp(point.y - y, 0, distance);
  const sideOffset = Math.sqrt(distance ** 2 - rise ** 2);
  const direction = point.x > viewWidth / 2 ? -1 : 1;
  return {
    x: clamp(point.x + direction * sideOffset, inset, viewWidth - inset),
    y,
  };
}
