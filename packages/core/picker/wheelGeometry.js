import {clamp} from './clamp.js';

// Coordinates are relative to the top left corner of the wheel's bounding
// square. Hue is in degrees, clockwise from the top; saturation and brightness
// are percentages.

const RING_WIDTH_RATIO = 0.1;
// Clearance between the square's corners and the ring.
const SQUARE_GAP_RATIO = 0.025;
// A thumb is wider than the ring, so the ring stops short of the bounds.
const THUMB_OVERHANG = 5;

/** Lays out a hue ring around a saturation/brightness square. */
export function createWheelLayout(size) {
  const center = size / 2;
  const ringWidth = size * RING_WIDTH_RATIO;
  const ringRadius = center - THUMB_OVERHANG - ringWidth / 2;
  const innerRadius = ringRadius - ringWidth / 2;
  const squareSize = (innerRadius - size * SQUARE_GAP_RATIO) * Math.SQRT2;
  return {
    center,
    ringWidth,
    ringRadius,
    squareSize,
    squareOffset: center - squareSize / 2,
  };
}

/**
 * Returns the control that a drag starting at `point` operates: 'ring' or
 * 'square'. The gap between them belongs to the nearer one.
 */
export function getWheelRegion(point, layout) {
  'worklet';
  const {center, ringRadius, ringWidth, squareSize} = layout;
  const x = Math.abs(point.x - center);
  const y = Math.abs(point.y - center);
  const distanceToRing = ringRadius - ringWidth / 2 - Math.hypot(x, y);
  const distanceToSquare = Math.max(x, y) - squareSize / 2;
  return distanceToRing < distanceToSquare ? 'ring' : 'square';
}

/** Returns `hsv` with the components that `region` controls read at `point`. */
export function applyWheelPoint(hsv, region, point, layout) {
  'worklet';
  const {center, squareOffset, squareSize} = layout;
  if (region === 'ring') {
    const radians = Math.atan2(point.x - center, center - point.y);
    return {...hsv, hue: ((radians * 180) / Math.PI + 360) % 360};
  }
  return {
    hue: hsv.hue,
    saturation: 100 * clamp((point.x - squareOffset) / squareSize, 0, 1),
    brightness: 100 - 100 * clamp((point.y - squareOffset) / squareSize, 0, 1),
  };
}

export function getRingPoint({hue}, {center, ringRadius}) {
  'worklet';
  const radians = (hue * Math.PI) / 180;
  return {
    x: center + ringRadius * Math.sin(radians),
    y: center - ringRadius * Math.cos(radians),
  };
}

export function getSquarePoint(hsv, {squareOffset, squareSize}) {
  'worklet';
  return {
    x: squareOffset + (squareSize * hsv.saturation) / 100,
    y: squareOffset + (squareSize * (100 - hsv.brightness)) / 100,
  };
}
