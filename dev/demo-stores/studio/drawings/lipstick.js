import {BLACK_PLASTIC, BRASS, createMaterial} from '../engine/materials.js';
import {lerp, smoothstep, TAU} from '../engine/math.js';
import {createEllipse} from '../engine/paths.js';
import {addLathe, addSurface} from '../engine/surface.js';

const WAX = createMaterial({gloss: 0.55, roughness: 0.35, luster: 0.15});
const TUBE_X = 236;
const CAP_X = 388;
const BULLET_RADIUS = 45;

export default function drawLipstick(scene) {
  scene.pitch = 9;
  addLathe(scene, {
    profile: 'M0 290 H54 Q62 290 62 298 V510 H0',
    x: CAP_X,
    material: BLACK_PLASTIC,
  });
  addLathe(scene, {
    profile: 'M0 510 H61 Q63 510 63 512 V524 Q63 527 60 527 H0',
    x: CAP_X,
    material: BRASS,
  });
  addSurface(scene, {
    material: WAX,
    steps: [240, 400],
    getPoint: getBulletPoint,
  });
  addLathe(scene, {
    profile:
      'M44 250 V238 H49 Q51 238 51 241 V334 H54 Q56 334 56 337 V376 H61 Q63 376 63 379 V392 H0',
    x: TUBE_X,
    material: BRASS,
  });
  addLathe(scene, {
    profile: 'M0 392 H62 V520 Q62 527 55 527 H0',
    x: TUBE_X,
    material: BLACK_PLASTIC,
  });
  for (const x of [TUBE_X, CAP_X]) {
    scene.addFloorShadow(createEllipse(...scene.projectCircle(x, 527, 61)));
  }
}

/** A cylinder that tapers to an ogive, cut by a slanted plane that faces front right. */
function getBulletPoint(u, v) {
  const angle = u * TAU;
  const sideRatio = Math.min(v / 0.6, 1);
  const faceRatio = Math.max((v - 0.6) / 0.4, 0);
  const slope = Math.cos(angle - 0.75);
  const rimY = 120 + 50 * slope;
  const y = lerp(250, rimY, sideRatio);
  const taper = 1 - 0.34 * Math.max((190 - y) / 120, 0) ** 2.2;
  const radius =
    BULLET_RADIUS * taper * (1 - faceRatio) -
    1.5 * smoothstep(0.96, 1, sideRatio) * (1 - faceRatio);
  const faceY =
    lerp(y, 114, faceRatio) -
    3 * smoothstep(0, 0.15, faceRatio) * (1 - faceRatio);
  return [TUBE_X + radius * Math.sin(angle), faceY, radius * Math.cos(angle)];
}
