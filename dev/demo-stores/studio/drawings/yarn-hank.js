import {createEmbossing, createStroke} from '../engine/details.js';
import {INK, PAPER} from '../engine/materials.js';
import {noise, rotatePoint, TAU} from '../engine/math.js';
import {addPanel} from '../engine/panel.js';
import {createLettering} from '../lettering.js';
import {addYarn} from '../parts.js';

const TILT_DEGREES = 38;
const HALF_LENGTH = 262;
const HALF_TWIST_COUNT = 3;
// Rings of strands around the core of the loop: [distance from the core, strand count].
const STRAND_RINGS = [
  [26, 18],
  [36, 24],
  [43, 27],
];

export default function drawYarnHank(scene) {
  for (const [distance, strandCount] of STRAND_RINGS) {
    for (let index = 0; index < strandCount; index++) {
      const phase = (TAU * (index + 0.4 * scene.random())) / strandCount;
      for (const side of [0, Math.PI]) {
        addYarn(scene, {
          radius: 4.4,
          length: 700,
          getCenter: ratio => getStrandPoint(ratio, side, distance, phase),
        });
      }
    }
  }
  addBand(scene);
}

function tiltPoint(x, y) {
  const [offsetX, offsetY] = rotatePoint(x, y, TILT_DEGREES);
  return [300 + offsetX, 298 + offsetY];
}

/** A strand in one of two bundles that wind around each other and merge at both ends. */
function getStrandPoint(ratio, side, distance, phase) {
  const along = -Math.cos(Math.PI * ratio);
  const taper = Math.max(1 - along ** 6, 0) ** 0.42;
  const twist = side + (along * HALF_TWIST_COUNT * Math.PI) / 2;
  const strandAngle = phase + twist * 1.25 + 0.06 * noise(phase * 3, ratio * 5);
  const strandDistance = distance + 2.2 * noise(phase * 5 + side, ratio * 6);
  const x =
    taper * (39 * Math.sin(twist) + strandDistance * Math.sin(strandAngle));
  const z =
    taper * (32 * Math.cos(twist) + strandDistance * Math.cos(strandAngle));
  return [...tiltPoint(x, along * HALF_LENGTH), z];
}

function addBand(scene) {
  scene.warp = ([x, y]) => tiltPoint(x, y + 7 * (1 - (x / 70) ** 2));
  const getCylinderHeight = (x, y) => {
    const [across] = rotatePoint(x - 300, y - 298, -TILT_DEGREES);
    return 40 * Math.sqrt(Math.max(1 - (across / 76) ** 2, 0));
  };
  addPanel(scene, {
    outline: 'M-70 -32 H70 Q66 0 70 30 H-70 Q-66 0 -70 -32 Z',
    material: PAPER,
    base: 46,
    bevel: 1,
    details: [
      createEmbossing(getCylinderHeight),
      createLettering('BOLT', {x: 0, y: -16, size: 11, material: INK}),
      createLettering('BOBBIN', {x: 0, y: 3, size: 11, material: INK}),
      createStroke('M-70 -26 H70', 1, INK),
      createStroke('M-70 24 H70', 1, INK),
    ],
  });
}
