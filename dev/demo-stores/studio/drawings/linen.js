import {LINEN} from '../engine/materials.js';
import {noise, rotatePoint} from '../engine/math.js';
import {addSwatch} from '../parts.js';

const COARSE_LINEN = {
  ...LINEN,
  texture: (x, y) => LINEN.texture(...rotatePoint(x / 1.5, y / 1.5, 12)),
  bumpHeight: 0.26,
  mottling: 0.24,
};

export default function drawLinen(scene) {
  addSwatch(scene, {material: COARSE_LINEN, getHeight: getDrapeHeight});
}

/** Folds that fan out from beyond the top left corner. */
function getDrapeHeight(x, y) {
  const distance = Math.hypot(x + 170, y + 260);
  const angle = Math.atan2(y + 260, x + 170) + 0.07 * Math.sin(distance / 130);
  const phase = 40 * angle + 2.4 * noise(angle * 4.5, distance / 520);
  const ridge = Math.sin(phase + 0.5 * Math.cos(phase));
  const amplitude = 17 * (1 + 0.5 * noise(angle * 5 + 9, distance / 380));
  return (
    amplitude * ridge +
    0.9 * noise(angle * 34, distance / 90) +
    0.35 * noise(x / 22, y / 22)
  );
}
