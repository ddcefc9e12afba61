import {
  BLACK_PLASTIC,
  BRASS,
  createMaterial,
  sampleFibers,
} from '../engine/materials.js';
import {smoothstep, TAU} from '../engine/math.js';
import {createEllipse} from '../engine/paths.js';
import {addLathe, addSurface} from '../engine/surface.js';

const POWDER = createMaterial({
  texture: sampleFibers,
  bumpHeight: 0.1,
  mottling: 0.07,
  luster: 0.15,
  sheen: 1,
});
const PAN_RADIUS = 176;

export default function drawBlush(scene) {
  scene.pitch = 56;
  addLathe(scene, {
    profile:
      'M182 290 V281 Q182 277 186 277 H200 Q212 277 212 290 V322 Q212 334 200 334 H0',
    material: BLACK_PLASTIC,
  });
  addLathe(scene, {
    profile: 'M174 290 V278 Q174 274 179 274 T184 278 V290',
    material: BRASS,
  });
  addLathe(scene, {
    profile: 'M210 300 Q215 300 215 304 T210 308',
    material: BRASS,
  });
  addSurface(scene, {
    material: POWDER,
    steps: [600, 600],
    textureSize: [400, 400],
    getPoint: (u, v) => {
      const [x, z] = [u, v].map(ratio => (ratio * 2 - 1) * PAN_RADIUS);
      const distance = Math.hypot(x, z) / PAN_RADIUS;
      const scale = 1 / Math.max(distance, 1);
      return [
        300 + x * scale,
        284 - getPowderHeight(Math.min(distance, 1), Math.atan2(x, z)),
        z * scale,
      ];
    },
  });
  scene.addFloorShadow(createEllipse(...scene.projectCircle(300, 338, 207)));
}

/** A low dome pressed with petals that swirl out from its center. */
function getPowderHeight(distance, angle) {
  const petal = Math.abs(Math.sin(angle * 12 + distance * TAU * 0.8));
  const envelope =
    smoothstep(0.02, 0.5, distance) * smoothstep(0.95, 0.86, distance);
  return 20 * (1 - distance ** 2) + 5 * petal * envelope;
}
