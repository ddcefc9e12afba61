import {fileURLToPath} from 'node:url';

/**
 * A layer file is a WebP of two squares side by side, both sRGB-encoded:
 * - left: the light that does not depend on the product's color (highlights, hardware), with alpha
 * - right: the shading that multiplies the product's color, divided by `MAX_SHADING`
 */
export const IMAGE_SIZE = 600;
export const MAX_SHADING = 2;

/** More specular light than this reads as a highlight, not as the product's color. */
export const MAX_BODY_SPECULAR = 0.04;

export function getLayerPath(image) {
  return fileURLToPath(new URL(`./layers/${image}.webp`, import.meta.url));
}
