import {clamp, normalizeVector, smoothstep, TAU} from './math.js';
import {RASTER_SIZE, SUPERSAMPLING} from './Raster.js';

export const KEY_LIGHT = normalizeVector([-0.56, -0.56, 0.66]);

const AZIMUTH_COUNT = 3;
const SHADOW_RAY_COUNT = 2;
const SHADOW_SOFTNESS = 0.7;
const STEP_DISTANCES = [0.8, 1.4, 2.4, 4, 6.5, 10, 16, 25, 40];
// The depth buffer holds only front faces, so anything this far in front is taken to be clear of a ray.
const MAX_OCCLUDER_THICKNESS = 70;

/** Returns, per sample, the visible share of the ambient light and of the key light. */
export function measureVisibility(scene, mask) {
  const {raster} = scene;
  const ambient = raster.createBuffer(1);
  const key = raster.createBuffer(1);
  raster.forEach((index, x, y) => {
    if (mask[index]) {
      ambient[index] = measureAmbient(scene, index, x, y);
      key[index] = measureKey(scene, index, x, y);
    }
  });
  return {
    ambient: raster.blurWithin(ambient, mask, 0.5),
    key: raster.blurWithin(key, mask, 1),
  };
}

function readDepth(scene, x, y) {
  const column = clamp(Math.floor(x * SUPERSAMPLING), 0, RASTER_SIZE - 1);
  const row = clamp(Math.floor(y * SUPERSAMPLING), 0, RASTER_SIZE - 1);
  return scene.depth[row * RASTER_SIZE + column];
}

/** Horizon-based ambient occlusion. */
function measureAmbient(scene, index, x, y) {
  const firstAngle = scene.random() * TAU;
  let occlusion = 0;
  for (let azimuth = 0; azimuth < AZIMUTH_COUNT; azimuth++) {
    const angle = firstAngle + (azimuth * TAU) / AZIMUTH_COUNT;
    const stepScale = 0.8 + 0.5 * scene.random();
    const stepX = Math.cos(angle) * stepScale;
    const stepY = Math.sin(angle) * stepScale;
    let horizon = 0;
    for (const distance of STEP_DISTANCES) {
      const offsetX = stepX * distance;
      const offsetY = stepY * distance;
      const offsetZ =
        readDepth(scene, x + offsetX, y + offsetY) - scene.depth[index];
      if (offsetZ > -Infinity) {
        const length = Math.sqrt(offsetX ** 2 + offsetY ** 2 + offsetZ ** 2);
        const elevation =
          (offsetX * scene.normalX[index] +
            offsetY * scene.normalY[index] +
            offsetZ * scene.normalZ[index] -
            0.15) /
          length;
        horizon = Math.max(horizon, elevation * smoothstep(110, 25, length));
      }
    }
    occlusion += horizon;
  }
  return 1 - occlusion / AZIMUTH_COUNT;
}

function measureKey(scene, index, x, y) {
  let shadow = 0;
  for (let ray = 0; ray < SHADOW_RAY_COUNT; ray++) {
    const stepScale = 1 + 0.6 * scene.random();
    const stepX = KEY_LIGHT[0] + (scene.random() - 0.5) * SHADOW_SOFTNESS;
    const stepY = KEY_LIGHT[1] + (scene.random() - 0.5) * SHADOW_SOFTNESS;
    let rayShadow = 0;
    for (const stepDistance of STEP_DISTANCES) {
      const distance = stepDistance * stepScale;
      const penetration =
        readDepth(scene, x + stepX * distance, y + stepY * distance) -
        scene.depth[index] -
        KEY_LIGHT[2] * distance;
      if (penetration < MAX_OCCLUDER_THICKNESS) {
        rayShadow = Math.max(
          rayShadow,
          smoothstep(-0.2, 0.4, penetration / distance),
        );
      }
    }
    shadow += rayShadow;
  }
  return 1 - shadow / SHADOW_RAY_COUNT;
}
