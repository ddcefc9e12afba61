import {clamp, gaussian, lerp, normalizeVector, smoothstep} from './math.js';
import {KEY_LIGHT, measureVisibility} from './occlusion.js';
import {RASTER_SIZE, SUPERSAMPLING} from './Raster.js';
import {CENTER} from './Scene.js';
import {MAX_BODY_SPECULAR} from '../../images/layers.js';

const FILL_LIGHT = normalizeVector([0.75, 0.05, 0.66]);
const HALF_VECTOR = normalizeVector([
  KEY_LIGHT[0],
  KEY_LIGHT[1] * 0.6,
  KEY_LIGHT[2] + 1,
]);
const CAMERA_DISTANCE = 1500;
const BASE_REFLECTANCE = 0.04;

// Azimuths are radians from the camera, and heights are the sine of the elevation.
const SOFTBOXES = [
  {azimuth: -1.1, halfWidth: 0.3, height: 0.1, halfHeight: 0.72, radiance: 12},
  {azimuth: 1.6, halfWidth: 0.16, height: 0, halfHeight: 0.75, radiance: 5},
];
const OVERHEAD_RADIANCE = 3.5;

const dot = (first, second) =>
  first[0] * second[0] + first[1] * second[1] + first[2] * second[2];

/** Returns `shading`, which multiplies the product's color, and `fixedLight` as [red, green, blue]. */
export function lightScene(scene, mask) {
  const {raster, materials} = scene;
  const visibility = measureVisibility(scene, mask);
  const diffuse = raster.createBuffer();
  const specular = raster.createBuffer();
  raster.forEach((index, x, y) => {
    if (mask[index]) {
      const sample = {
        x,
        y,
        material: materials[index],
        normal: getBumpedNormal(scene, index),
        ambient: visibility.ambient[index],
        key: visibility.key[index],
      };
      diffuse[index] = getDiffuseLight(sample) * scene.albedo[index];
      specular[index] =
        getSpecularLight(sample) * Math.min(scene.albedo[index], 1.3);
    }
  });

  // The median of the tinted surface is exposed to 1, so that it shows exactly the product's color.
  const tinted = diffuse
    .filter(
      (_, index) =>
        materials[index]?.tint === 1 && specular[index] < MAX_BODY_SPECULAR,
    )
    .sort();
  const exposure = 1 / tinted[Math.floor(tinted.length / 2)];
  return {
    shading: diffuse.map(
      (light, index) => light * exposure * (materials[index]?.tint ?? 0),
    ),
    fixedLight: [0, 1, 2].map(channel =>
      diffuse.map((light, index) =>
        mask[index]
          ? getFixedLight(
              materials[index],
              channel,
              light * exposure,
              specular[index],
            )
          : 0,
      ),
    ),
  };
}

function getFixedLight({rgb, tint, isMetal}, channel, diffuse, specular) {
  const albedo = rgb[channel];
  if (isMetal) {
    return Math.min(albedo ** lerp(1.5, 0.7, clamp(specular)) * specular, 1);
  }
  const light =
    (1 - tint) * albedo * Math.max(diffuse, 0) ** (1.1 - 0.4 * albedo);
  return Math.min(light + specular, 1);
}

function getBumpedNormal(scene, index) {
  const {bump, partIds} = scene;
  const getSlope = stride =>
    partIds[index + stride] === partIds[index - stride]
      ? ((bump[index + stride] - bump[index - stride]) * SUPERSAMPLING) / 2 || 0
      : 0;
  return normalizeVector([
    scene.normalX[index] - getSlope(1),
    scene.normalY[index] - getSlope(RASTER_SIZE),
    scene.normalZ[index],
  ]);
}

function getDiffuseLight({x, y, material, normal, ambient, key}) {
  const keyLight =
    clamp((dot(normal, KEY_LIGHT) + 0.12) / 1.12) * lerp(0.12, 1, key);
  const fillLight = clamp(dot(normal, FILL_LIGHT));
  const ambientLight = 0.55 + 0.45 * normal[2] - 0.12 * normal[1];
  const falloff = 1 - (0.1 * (x - CENTER) + 0.08 * (y - CENTER)) / CENTER;
  const light =
    keyLight * falloff +
    (0.13 * fillLight + 0.3 * ambientLight) * ambient ** 1.6;
  const highlight = clamp(dot(normal, HALF_VECTOR)) ** 22 * key;
  const rimHighlight = gaussian((normal[0] - 0.62) / 0.16) * ambient;
  return (
    light * (1 - 0.35 * material.luster) +
    material.luster * (0.75 * highlight + 0.2 * rimHighlight)
  );
}

function getSpecularLight({x, y, material, normal, ambient, key}) {
  const view = normalizeVector([CENTER - x, CENTER - y, CAMERA_DISTANCE]);
  const facing = clamp(dot(normal, view));
  const reflection = normal.map(
    (value, axis) => 2 * facing * value - view[axis],
  );
  const radiance = sampleEnvironment(reflection, material.roughness, key);
  if (material.isMetal) {
    const bands =
      0.3 * gaussian((reflection[0] - 0.5) / 0.3) +
      0.25 * gaussian((reflection[0] + 0.4) / 0.35);
    return (0.13 + bands + 0.85 * Math.tanh(radiance / 2.2)) * ambient;
  }
  const fresnel =
    BASE_REFLECTANCE + 0.4 * (1 - material.roughness) * (1 - facing) ** 5;
  const sheen =
    0.017 * clamp(dot(normal, HALF_VECTOR)) ** 16 * key +
    0.016 * (1 - facing) ** 2;
  return (
    (material.gloss * fresnel * radiance + material.sheen * sheen) * ambient
  );
}

/** The radiance of the studio in the direction [x, y, z], blurred by `roughness`. */
function sampleEnvironment([x, y, z], roughness, keyVisibility) {
  const azimuth = Math.atan2(x, z);
  const blur = 0.02 + roughness;
  const getCoverage = (offset, halfExtent) =>
    smoothstep(halfExtent + blur, halfExtent - blur, Math.abs(offset));
  const backdrop = 0.08 + 0.9 * smoothstep(0.2, -0.6, z);
  const overhead =
    OVERHEAD_RADIANCE * smoothstep(0.86 - blur / 2, 0.9 + blur / 2, -y);
  const softboxes = SOFTBOXES.reduce((sum, softbox) => {
    const coverage =
      getCoverage(azimuth - softbox.azimuth, softbox.halfWidth) *
      getCoverage(-y - softbox.height, softbox.halfHeight);
    const gradient =
      0.8 - 0.4 * y - 0.5 * clamp(azimuth - softbox.azimuth, -0.4, 0.4);
    return sum + softbox.radiance * coverage * gradient;
  }, 0);
  return (
    backdrop +
    ((overhead + softboxes) * lerp(0.3, 1, keyVisibility)) / (1 + 3 * roughness)
  );
}
