// Composes the README's picture from the output of `npm run generate:screenshots`.
import path from 'node:path';

import sharp from 'sharp';

import {ROOT_DIRECTORY} from './environment.js';

const SCREEN_NAMES = [
  'results-start',
  'results-single',
  'pick-color-photo-zoomed',
  'analyze-result',
  'results-palette',
];
const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
const CORNER_RADIUS = 36;
const GAP = 28;

const CORNER_MASK = Buffer.from(
  `<svg><rect width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}" rx="${CORNER_RADIUS}"/></svg>`,
);

async function createLayer(name, index) {
  const input = await sharp(
    path.join(ROOT_DIRECTORY, `screenshots/phone/${SCREEN_WIDTH}/${name}.png`),
  )
    .resize(SCREEN_WIDTH, SCREEN_HEIGHT)
    .composite([{input: CORNER_MASK, blend: 'dest-in'}])
    .toBuffer();
  return {input, left: GAP + index * (SCREEN_WIDTH + GAP), top: GAP};
}

await sharp({
  create: {
    width: GAP + SCREEN_NAMES.length * (SCREEN_WIDTH + GAP),
    height: SCREEN_HEIGHT + 2 * GAP,
    channels: 3,
    background: '#EDEDED',
  },
})
  .composite(await Promise.all(SCREEN_NAMES.map(createLayer)))
  .webp({quality: 90})
  .toFile(path.join(ROOT_DIRECTORY, 'docs/screens.webp'));
