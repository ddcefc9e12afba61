import {clamp} from './clamp.js';

// A viewport `{x, y, zoom}` positions an image in a view: (x, y) is the image's
// top left corner in view points, and zoom 1 fits the whole image.
// A layout is `{imageWidth, imageHeight, viewWidth, viewHeight}`.

export const MAX_ZOOM = 8;

/** Returns the size of one image pixel in view points. */
export function getPixelSize(zoom, layout) {
  'worklet';
  const widthRatio = layout.viewWidth / layout.imageWidth;
  const heightRatio = layout.viewHeight / layout.imageHeight;
  return zoom * Math.min(widthRatio, heightRatio);
}

// An image shorter than the view is centered; a longer one covers it.
function clampOffset(offset, imageLength, viewLength) {
  'worklet';
  const slack = viewLength - imageLength;
  return slack >= 0 ? slack / 2 : clamp(offset, slack, 0);
}

function clampViewport({x, y, zoom}, layout) {
  'worklet';
  const pixelSize = getPixelSize(zoom, layout);
  return {
    x: clampOffset(x, layout.imageWidth * pixelSize, layout.viewWidth),
    y: clampOffset(y, layout.imageHeight * pixelSize, layout.viewHeight),
    zoom,
  };
}

export function createFittedViewport(layout) {
  'worklet';
  return clampViewport({x: 0, y: 0, zoom: 1}, layout);
}

/**
 * Zooms by `zoomFactor` and moves the image point under view point `from` to
 * view point `to`, as far as the zoom limits and the image's edges allow.
 */
export function transformViewport(viewport, {from, to, zoomFactor}, layout) {
  'worklet';
  const zoom = clamp(viewport.zoom * zoomFactor, 1, MAX_ZOOM);
  const appliedFactor = zoom / viewport.zoom;
  return clampViewport(
    {
      x: to.x - (from.x - viewport.x) * appliedFactor,
      y: to.y - (from.y - viewport.y) * appliedFactor,
      zoom,
    },
    layout,
  );
}

/** Returns the visible image pixel under, or nearest to, a view point. */
export function mapPointToPixel(point, viewport, layout) {
  'worklet';
  const pixelSize = getPixelSize(viewport.zoom, layout);
  const x = (clamp(point.x, 0, layout.viewWidth) - viewport.x) / pixelSize;
  const y = (clamp(point.y, 0, layout.viewHeight) - viewport.y) / pixelSize;
  return {
    x: clamp(Math.floor(x), 0, layout.imageWidth - 1),
    y: clamp(Math.floor(y), 0, layout.imageHeight - 1),
  };
}

/** Returns the view point at the center of an image pixel. */
export function mapPixelToPoint(pixel, viewport, layout) {
  'worklet';
  const pixelSize = getPixelSize(viewport.zoom, layout);
  return {
    x: viewport.x + (pixel.x + 0.5) * pixelSize,
    y: viewport.y + (pixel.y + 0.5) * pixelSize,
  };
}

/** Returns the movement of two fingers, as `transformViewport` takes it. */
export function measurePinch(previousTouches, touches) {
  'worklet';
  const [from, to] = [previousTouches, touches].map(([first, second]) => ({
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    // Coincident touches would divide by zero.
    span: Math.max(1, Math.hypot(first.x - second.x, first.y - second.y)),
  }));
  return {from, to, zoomFactor: to.span / from.span};
}
