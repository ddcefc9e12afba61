import {SATIN} from '../engine/materials.js';
import {noise, rotatePoint} from '../engine/math.js';
import {addSwatch} from '../parts.js';

export default function drawSatin(scene) {
  addSwatch(scene, {material: SATIN, getHeight: getWaveHeight});
}

/** Folds that cross the image in an S and merge into one another. */
function getWaveHeight(x, y) {
  const [along, across] = rotatePoint(x - 300, y - 300, 38);
  const flow =
    (across + 74 * Math.sin(along / 135 + 0.4)) *
    (1 + 0.3 * Math.sin(along / 230));
  const phase = flow / 17 + 2.1 * noise(along / 520 + 4, flow / 190);
  const ridge = Math.sin(phase + 0.45 * Math.cos(phase));
  const amplitude = 12 * (1 + 0.7 * noise(along / 330, flow / 150 + 11));
  return amplitude * ridge + 1.3 * noise(along / 260, flow / 34);
}
