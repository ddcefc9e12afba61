import sharp from 'sharp';

import {lightScene} from './lighting.js';
import {RASTER_SIZE, SUPERSAMPLING} from './Raster.js';
import {IMAGE_SIZE, MAX_SHADING} from '../../images/layers.js';
import {encodeSrgb} from '../../images/srgb.js';

const DROP_SHADOWS = [
  {offset: [0, 1], blur: 1.2, opacity: 0.22},
  {offset: [3, 5], blur: 5, opacity: 0.14},
  {offset: [6, 11], blur: 13, opacity: 0.09},
];

/** Lights `scene` and writes it to `path` in the format that `images/layers.js` describes. */
export async function writeLayerFile(scene, path) {
  const mask = scene.depth.map(depth => Number(depth > -Infinity));
  const {shading, fixedLight} = lightScene(scene, mask);
  const coverage = downsampleBuffer(mask);
  const shadow = downsampleBuffer(createShadow(scene, mask));
  const leftChannels = fixedLight.map(downsampleBuffer);
  const rightChannel = downsampleBuffer(shading);

  const pixels = Buffer.alloc(2 * IMAGE_SIZE ** 2 * 4, 255);
  coverage.forEach((covered, index) => {
    const alpha = covered + shadow[index] * (1 - covered);
    // The backdrop is composited in sRGB, so the black shadow darkens edge pixels in sRGB too.
    const encode = light =>
      covered && (encodeSrgb(light / covered) * covered) / alpha;
    const offset = (index + Math.floor(index / IMAGE_SIZE) * IMAGE_SIZE) * 4;
    pixels.set(
      [
        ...leftChannels.map(channel => encode(channel[index])),
        Math.round(alpha * 255),
      ],
      offset,
    );
    const rightOffset = offset + IMAGE_SIZE * 4;
    pixels.fill(
      encode(rightChannel[index] / MAX_SHADING),
      rightOffset,
      rightOffset + 3,
    );
  });

  await sharp(pixels, {
    raw: {width: 2 * IMAGE_SIZE, height: IMAGE_SIZE, channels: 4},
  })
    .webp({quality: 96, smartSubsample: true})
    .toFile(path);
}

function createShadow({raster, floorShadows}, mask) {
  const shadows =
    floorShadows.length > 0
      ? floorShadows.map(shadow => ({
          ...shadow,
          mask: raster.createMask(shadow.outline),
        }))
      : DROP_SHADOWS.map(shadow => ({
          ...shadow,
          mask: shiftMask(mask, shadow.offset),
        }));
  return shadows.reduce((total, shadow) => {
    const blurred = raster.blur(shadow.mask, shadow.blur);
    return total.map(
      (value, index) =>
        value + (1 - value) * Math.max(blurred[index], 0) * shadow.opacity,
    );
  }, raster.createBuffer());
}

function shiftMask(mask, [offsetX, offsetY]) {
  const offset = (offsetY * RASTER_SIZE + offsetX) * SUPERSAMPLING;
  return mask.map((_, index) => mask[index - offset] ?? 0);
}

function downsampleBuffer(buffer) {
  const result = new Float32Array(IMAGE_SIZE ** 2);
  buffer.forEach((value, index) => {
    const row = Math.floor(index / RASTER_SIZE / SUPERSAMPLING);
    const column = Math.floor((index % RASTER_SIZE) / SUPERSAMPLING);
    result[row * IMAGE_SIZE + column] += value / SUPERSAMPLING ** 2;
  });
  return result;
}
