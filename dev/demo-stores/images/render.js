import sharp from 'sharp';

import {
  getLayerPath,
  IMAGE_SIZE,
  MAX_BODY_SPECULAR,
  MAX_SHADING,
} from './layers.js';
import {decodeSrgb, encodeSrgb, parseLinearRgb} from './srgb.js';

const BACKDROP_LEVEL = 0xf7;
// These limits leave room for shadows below black and for highlights above white.
const MIN_ALBEDO = 0.005;
const MAX_ALBEDO = 0.88;
const ALBEDO_ITERATION_COUNT = 3;
// A prime, so that samples do not line up in columns.
const BODY_SAMPLE_STRIDE = 53;
const MIN_BODY_LEVEL = encodeSrgb(0.1 / MAX_SHADING);
const LINEAR_LEVELS = Float32Array.from({length: 256}, (_, byte) =>
  decodeSrgb(byte),
);
const ENCODING_STEP_COUNT = 4095;
const ENCODED_LEVELS = Uint8Array.from(
  {length: ENCODING_STEP_COUNT + 1},
  (_, step) => encodeSrgb(step / ENCODING_STEP_COUNT),
);

const layerCache = new Map();

/** Returns a sharp pipeline for the drawing `image` in `colorHex`, on a transparent background. */
export async function renderImage(image, colorHex) {
  if (!layerCache.has(image)) {
    layerCache.set(image, loadLayers(image));
  }
  const pixels = tintLayers(await layerCache.get(image), colorHex);
  return sharp(pixels, {
    raw: {width: IMAGE_SIZE, height: IMAGE_SIZE, channels: 4},
  });
}

export async function renderJpeg(image, colorHex) {
  const pipeline = await renderImage(image, colorHex);
  return pipeline
    .flatten({
      background: {r: BACKDROP_LEVEL, g: BACKDROP_LEVEL, b: BACKDROP_LEVEL},
    })
    .jpeg({quality: 88, chromaSubsampling: '4:4:4'})
    .toBuffer();
}

async function loadLayers(image) {
  const extractSquare = left =>
    sharp(getLayerPath(image))
      .extract({left, top: 0, width: IMAGE_SIZE, height: IMAGE_SIZE})
      .raw();
  const fixedLight = await extractSquare(0).ensureAlpha().toBuffer();
  const shading = await extractSquare(IMAGE_SIZE).extractChannel(1).toBuffer();
  return {fixedLight, shading, bodySamples: sampleBody(fixedLight, shading)};
}

/** Samples the tinted surface, highlights aside. */
function sampleBody(fixedLight, shading) {
  const samples = [];
  for (let index = 0; index < shading.length; index += BODY_SAMPLE_STRIDE) {
    const sheen = LINEAR_LEVELS[fixedLight[index * 4 + 1]];
    if (shading[index] > MIN_BODY_LEVEL && sheen < MAX_BODY_SPECULAR) {
      samples.push({level: shading[index], sheen});
    }
  }
  return samples;
}

/** Returns the albedo at which the median of `bodySamples` is `targetLight`, by fixed-point iteration. */
function solveAlbedo(bodySamples, targetLight) {
  let albedo = targetLight;
  for (let pass = 0; pass < ALBEDO_ITERATION_COUNT; pass++) {
    const toneCurve = createToneCurve(albedo);
    const lights = Float32Array.from(
      bodySamples,
      ({level, sheen}) => toneCurve[level] + sheen,
    ).sort();
    const error = lights[Math.floor(lights.length / 2)] - targetLight;
    albedo = Math.min(Math.max(albedo - error, MIN_ALBEDO), MAX_ALBEDO);
  }
  return albedo;
}

function tintLayers({fixedLight, shading, bodySamples}, colorHex) {
  const pixels = Buffer.from(fixedLight);
  const rgb = parseLinearRgb(colorHex);
  const exposure = Math.min(MAX_ALBEDO / Math.max(...rgb), 1);
  rgb.forEach((targetLight, channel) => {
    const albedo = solveAlbedo(bodySamples, targetLight * exposure);
    const toneCurve = createToneCurve(albedo);
    for (let index = 0; index < shading.length; index++) {
      const offset = index * 4 + channel;
      const light = toneCurve[shading[index]] + LINEAR_LEVELS[pixels[offset]];
      pixels[offset] =
        ENCODED_LEVELS[Math.round(Math.min(light, 1) * ENCODING_STEP_COUNT)];
    }
  });
  return pixels;
}

/** Maps each level of the shading layer to the light that one channel of `albedo` reflects. */
function createToneCurve(albedo) {
  // Light bounces inside the folds of a pale surface, which softens and saturates its shadows.
  const contrast = 1.18 - 0.46 * albedo;
  const headroom = 1 - albedo;
  return LINEAR_LEVELS.map(level => {
    const light = albedo * (level * MAX_SHADING) ** contrast;
    // Highlights roll off instead of clipping, so that white keeps its form.
    return light <= albedo
      ? light
      : albedo + headroom * Math.tanh((light - albedo) / headroom);
  });
}
