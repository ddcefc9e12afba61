import {createInlay, createShading} from '../engine/details.js';
import {
  BRASS,
  GLASS,
  LACQUER,
  TINTED_GLASS,
  WHITE_PRINT,
} from '../engine/materials.js';
import {addPanel} from '../engine/panel.js';
import {completePath, createEllipse} from '../engine/paths.js';
import {addLathe} from '../engine/surface.js';
import {createLettering} from '../lettering.js';

const BOTTLE = completePath(
  'M300 262 H264 C264 288 258 294 240 302 C196 324 170 362 170 410 C170 462 196 506 226 530 Q232 535 242 535 H300',
);
const CAVITY = completePath(
  'M300 270 H272 C272 296 262 302 246 310 C204 330 180 364 180 408 C180 452 208 484 246 494 Q274 500 300 500',
);

export default function drawRoundPolish(scene) {
  addPanel(scene, {
    outline: BOTTLE,
    material: GLASS,
    base: 0,
    bevel: 90,
    inflation: 0.9,
    details: [
      createInlay(
        completePath(
          'M300 262 H268 C268 292 260 298 243 306 C200 327 174 363 174 409 C174 458 204 496 242 506 Q274 512 300 512',
        ),
        TINTED_GLASS,
      ),
      createInlay(CAVITY, LACQUER),
      createInlay(
        completePath('M300 524 Q262 524 234 518 Q232 526 248 530 H300'),
        TINTED_GLASS,
      ),
      createShading(BOTTLE, 1.6, 0.5),
      createShading(CAVITY, 4, 0.72),
      createShading(completePath('M214 506 Q250 518 300 518'), 4, 2),
      createShading(completePath('M208 514 Q226 534 242 534 H300'), 1.4, 0.5),
      createLettering('LACQUER', {
        x: 300,
        y: 392,
        size: 13,
        material: WHITE_PRINT,
      }),
      createLettering('ROOM', {x: 300, y: 416, size: 8, material: WHITE_PRINT}),
    ],
  });
  scene.pitch = 3;
  addLathe(scene, {
    profile: 'M0 66 H36 Q43 66 43 73 V272 Q43 276 39 276 H0',
    z: 20,
    material: BRASS,
    getRadius: (radius, angle, y) =>
      radius + (y > 80 && y < 254 ? 0.55 * Math.cos(angle * 26) - 0.6 : 0),
  });
  scene.addFloorShadow(createEllipse(300, 533, 76, 5));
}
