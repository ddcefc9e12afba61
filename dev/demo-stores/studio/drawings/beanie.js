import {createStitches, createStroke} from '../engine/details.js';
import {createMaterial, INK, sampleKnit, WOOL} from '../engine/materials.js';
import {fract, noise, smoothstep} from '../engine/math.js';
import {addPanel} from '../engine/panel.js';
import {createCurve} from '../engine/paths.js';
import {addSurface} from '../engine/surface.js';

const RIB_COUNT = 28;
const STITCH_SIZE = 10;
const RIB_KNIT = {
  ...WOOL,
  texture: (x, y) => sampleKnit(x, y, STITCH_SIZE),
  bumpHeight: 0.8,
  mottling: 0.2,
};
const PATCH = createMaterial({color: '#C49A68', gloss: 0.3, roughness: 0.6});

export default function drawBeanie(scene) {
  addRibbing(scene, 'M0 92 C70 92 120 120 146 190 C164 240 170 300 170 380', 0);
  addRibbing(
    scene,
    'M160 346 C176 338 183 348 184 366 C186 400 186 440 183 474 C182 492 174 496 156 494',
    0.5,
  );
  addPanel(scene, {
    outline: 'M356 408 L406 405 V455 L356 459 Z',
    material: PATCH,
    lift: 3,
    stiffness: 8,
    bevel: 2,
    details: [
      createStitches('M360 412 L402 409 V451 L360 455 Z'),
      createStroke('M368 441 L378 423 L384 434 L388 428 L395 439', 1.3, INK),
    ],
  });
}

/** The front half of a flattened tube of ribs whose `profile` is a path of (half width, y). */
function addRibbing(scene, profile, ribOffset) {
  const getProfilePoint = createCurve(profile);
  const getRibHeight = u =>
    smoothstep(0.46, 0.16, Math.abs(fract(u * RIB_COUNT + ribOffset) - 0.5));
  addSurface(scene, {
    material: RIB_KNIT,
    steps: [700, 200],
    textureSize: [RIB_COUNT * STITCH_SIZE * 2, ribOffset ? 190 : 390],
    getPoint: (u, v) => {
      const [halfWidth, y] = getProfilePoint(v);
      const angle = (u - 0.5) * Math.PI + 0.012 * noise(u * 5, y / 90);
      const crown = smoothstep(230, 100, y) * Math.min(halfWidth / 60, 1);
      const radius =
        halfWidth +
        2.5 * noise(u * 3, y / 110) +
        4 * crown * Math.cos(angle * 6);
      const ribHeight = 5 * getRibHeight(u) * Math.min(halfWidth / 120, 1);
      return [
        300 + (radius + ribHeight) * Math.sin(angle),
        y + (y / 40) * Math.cos(angle) + 2 * noise(u * 3, 7),
        (radius * 0.5 + ribHeight) * Math.cos(angle),
      ];
    },
    getAlbedo: u => 0.72 + 0.28 * getRibHeight(u),
  });
}
