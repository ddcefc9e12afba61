import {CLAY, createMaterial, GLAZE} from '../engine/materials.js';
import {noise} from '../engine/math.js';
import {createCurve, createEllipse} from '../engine/paths.js';
import {addLathe, addTube} from '../engine/surface.js';

const CREAM_GLAZE = createMaterial({
  color: '#E2DACA',
  gloss: 0.8,
  roughness: 0.14,
});
const BODY_X = 254;

export default function drawMug(scene) {
  scene.pitch = 16;
  const getHandlePoint = createCurve(
    'M384 216 C440 180 504 204 502 278 C500 346 440 380 380 390',
  );
  addTube(scene, {
    material: GLAZE,
    steps: [200, 48],
    textureSize: [340, 110],
    getCenter: ratio => [...getHandlePoint(ratio), 0],
    getRadius: (ratio, angle) =>
      (15 + 120 * (ratio - 0.5) ** 4) * (1 + 0.18 * Math.cos(2 * angle)),
  });
  addLathe(scene, {
    profile: 'M126 300 L130 164',
    x: BODY_X,
    material: CREAM_GLAZE,
  });
  addLathe(scene, {
    profile:
      'M131 166 V161 Q131 154 137 154 Q143 154 143 162 C142 230 148 320 144 380 Q142 408 134 424',
    x: BODY_X,
    material: GLAZE,
    // The potter's fingers leave shallow rings.
    getRadius: (radius, angle, y) =>
      radius + 0.3 * Math.sin(y / 5.5 + noise(angle, y / 60)),
  });
  addLathe(scene, {
    profile: 'M134 420 Q126 442 108 452 H0',
    x: BODY_X,
    material: CLAY,
  });
  scene.addFloorShadow(createEllipse(...scene.projectCircle(BODY_X, 452, 113)));
}
