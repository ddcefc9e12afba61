// Usage: node dev/demo-stores/studio/generateContactSheet.js OUTPUT_PATH [IMAGE...]
import sharp from 'sharp';

import {ITEMS} from '../catalog/items.js';
import {renderJpeg} from '../images/render.js';

// A mid tone, white, black and a neon: a drawing must keep its form in all four.
const COLORS = ['#B5532A', '#F6F5F2', '#141416', '#39FF14'];

const [outputPath, ...requestedImages] = process.argv.slice(2);
if (!outputPath) {
  throw new Error('OUTPUT_PATH is required');
}
const images =
  requestedImages.length > 0 ? requestedImages : ITEMS.map(item => item.image);
const tiles = await Promise.all(
  images.flatMap(image => COLORS.map(colorHex => renderJpeg(image, colorHex))),
);
await sharp(tiles, {join: {across: COLORS.length}}).toFile(outputPath);
