import {svgPathProperties as PathProperties} from 'svg-path-properties';

import {
  clamp,
  createRange,
  lerp,
  normalizeVector,
  subtract,
  TAU,
} from './math.js';
import {IMAGE_SIZE} from '../../images/layers.js';

// A path is SVG path data or an array of [x, y] points, in image pixels with y down.

export function toPoints(path) {
  if (Array.isArray(path)) {
    return path;
  }
  const properties = new PathProperties(path);
  const length = properties.getTotalLength();
  const segmentCount = Math.ceil(length);
  return createRange(segmentCount + 1).map(index => {
    const {x, y} = properties.getPointAtLength((length * index) / segmentCount);
    return [x, y];
  });
}

export function mirrorPath(path) {
  return toPoints(path).map(([x, y]) => [IMAGE_SIZE - x, y]);
}

/** Joins the left half of a path to its mirror image. */
export function completePath(leftHalf) {
  return [...toPoints(leftHalf), ...mirrorPath(leftHalf).reverse()];
}

export function translatePath(path, offsetX, offsetY) {
  return toPoints(path).map(([x, y]) => [x + offsetX, y + offsetY]);
}

/** Returns the parallel path `distance` to the right of the direction of travel. */
export function offsetPath(path, distance) {
  const points = toPoints(path);
  return points.map(([x, y], index) => {
    const next = points[Math.min(index + 3, points.length - 1)];
    const previous = points[Math.max(index - 3, 0)];
    const [tangentX, tangentY] = normalizeVector(subtract(next, previous));
    return [x - tangentY * distance, y + tangentX * distance];
  });
}

export function createEllipse(x, y, radiusX, radiusY = radiusX) {
  const segmentCount = Math.ceil(TAU * Math.max(radiusX, radiusY));
  return createRange(segmentCount + 1).map(index => {
    const angle = (TAU * index) / segmentCount;
    return [x + radiusX * Math.cos(angle), y + radiusY * Math.sin(angle)];
  });
}

/** Returns a function from a ratio in [0, 1] to the point that far along `path`. */
export function createCurve(path) {
  const points = toPoints(path);
  return ratio => {
    const position = clamp(ratio) * (points.length - 1);
    const index = Math.min(Math.floor(position), points.length - 2);
    return points[index].map((value, axis) =>
      lerp(value, points[index + 1][axis], position - index),
    );
  };
}
