// Usage: node dev/demo-stores/studio/generateStartImages.js
import {fileURLToPath} from 'node:url';

import {renderImage} from '../images/render.js';

const OUTPUT_DIRECTORY = new URL('../../../assets/images/', import.meta.url);
const OUTPUT_SIZE = 480;
const COLORS_BY_IMAGE = {
  dress: '#B5532A',
  polish: '#DC3F78',
  sweater: '#2F6B62',
};

for (const [image, colorHex] of Object.entries(COLORS_BY_IMAGE)) {
  const path = fileURLToPath(new URL(`start-${image}.png`, OUTPUT_DIRECTORY));
  const pipeline = await renderImage(image, colorHex);
  await pipeline.resize(OUTPUT_SIZE).png({compressionLevel: 9}).toFile(path);
  console.log(`Wrote ${path}`);
}
