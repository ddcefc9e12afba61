import {
  createEmbossing,
  createInlay,
  createMirroredPair,
  createShading,
} from '../engine/details.js';
import {
  BLACK_PLASTIC,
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
  'M300 270 H264 V284 Q262 294 246 295 L220 297 Q192 299 192 330 V516 Q192 540 216 540 H300',
);
const CAVITY = completePath(
  'M300 282 H270 C266 302 250 304 226 306 Q203 308 203 334 V470 Q203 496 230 498 Q270 503 300 503',
);

export default function drawPolish(scene) {
  addPanel(scene, {
    outline: BOTTLE,
    material: GLASS,
    base: 0,
    bevel: 22,
    inflation: 1,
    details: [
      createEmbossing(x => -((x - 300) ** 2) / 620),
      createInlay(
        completePath(
          'M300 276 H267 C264 298 250 299 222 301 Q197 303 197 332 V484 Q198 506 228 509 Q270 514 300 514',
        ),
        TINTED_GLASS,
      ),
      createInlay(CAVITY, LACQUER),
      createInlay(
        completePath(
          'M300 529 Q250 528 214 523 Q204 524 212 532 Q250 535 300 535',
        ),
        TINTED_GLASS,
      ),
      createShading(BOTTLE, 1.6, 0.5),
      createShading(CAVITY, 5, 0.62),
      createShading(completePath('M200 512 Q240 520 300 521'), 3, 1.5),
      createShading(completePath('M194 520 Q196 538 218 538 H300'), 1.6, 0.45),
      createMirroredPair(createShading, 'M199 490 Q200 514 210 526', 2, 0.4),
      createLettering('LACQUER', {
        x: 300,
        y: 386,
        size: 13,
        material: WHITE_PRINT,
      }),
      createLettering('ROOM', {x: 300, y: 410, size: 8, material: WHITE_PRINT}),
    ],
  });
  scene.pitch = 3;
  addLathe(scene, {
    profile: 'M0 262 H45 Q47 262 47 264 V276 Q47 278 45 278 H0',
    z: 20,
    material: BRASS,
  });
  addLathe(scene, {
    profile: 'M0 58 H32 Q41 58 41.4 68 L48 258 Q48 262 44 262 H0',
    z: 20,
    material: BLACK_PLASTIC,
  });
  scene.addFloorShadow(createEllipse(300, 537, 108, 6));
}
