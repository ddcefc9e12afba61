import {SATIN} from '../engine/materials.js';
import {gaussian, noise, smoothstep} from '../engine/math.js';
import {addSwatch} from '../parts.js';

export default function drawSatin(scene) {
  addSwatch(scene, {material: SATIN, getHeight: getSwirlHeight});
}

/** Folds that spiral out from a twist a little off center. */
function getSwirlHeight(x, y) {
  const [offsetX, offsetY] = [x - 330, y - 280];
  const distance = Math.hypot(offsetX, offsetY);
  const angle =
    Math.atan2(offsetY, offsetX) +
    4.6 * Math.exp(-distance / 210) +
    0.07 * noise(x / 170, y / 170);
  const phase =
    9 * angle +
    2 * noise(Math.cos(angle) * 1.3 + distance / 420, Math.sin(angle) * 1.3);
  const ridge = Math.sin(phase + 0.55 * Math.cos(phase));
  const amplitude =
    14 *
    smoothstep(-10, 190, distance) *
    (1 +
      0.45 *
        noise(Math.cos(angle) * 2 + 5, Math.sin(angle) * 2 + distance / 300));
  return (
    amplitude * ridge +
    14 * gaussian(distance / 80) +
    1.2 * noise(x / 90, y / 90)
  );
}
