import {BRASS, createMaterial} from '../engine/materials.js';
import {createEllipse} from '../engine/paths.js';
import {addLathe} from '../engine/surface.js';

const ENAMEL = createMaterial({gloss: 0.85, roughness: 0.16});

export default function drawLamp(scene) {
  scene.pitch = 7;
  addLathe(scene, {profile: 'M0 62 Q9 62 9 70 V80 H15 V86', material: BRASS});
  addLathe(scene, {
    profile: 'M0 84 C100 84 176 152 180 252 H0',
    material: ENAMEL,
  });
  addLathe(scene, {
    profile: 'M178 249 Q183 249 183 253 T178 257',
    material: BRASS,
  });
  addLathe(scene, {
    profile: 'M9 250 V336 H15 Q18 336 18 339 V350',
    material: BRASS,
  });
  addLathe(scene, {
    profile:
      'M0 348 H20 Q25 348 26 354 C34 410 60 470 90 504 Q94 510 88 512 H0',
    material: ENAMEL,
  });
  addLathe(scene, {
    profile: 'M0 510 H91 Q94 510 94 513 V520 Q94 523 91 523 H0',
    material: BRASS,
  });
  addLathe(scene, {
    profile: 'M0 250 H1.2 V338 Q5 346 4 354 Q0 360 0 358',
    x: 362,
    material: BRASS,
    getRadius: (radius, angle, y) =>
      radius + (y < 336 ? 0.8 * Math.sin(y * 1.5) : 0),
  });
  scene.addFloorShadow(createEllipse(...scene.projectCircle(300, 523, 93)));
}
