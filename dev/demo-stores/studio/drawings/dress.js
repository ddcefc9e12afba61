import {
  createDrape,
  createEmbossing,
  createFold,
  createMirroredPair,
  createRipple,
  createSeam,
  createStitches,
  createWrinkles,
} from '../engine/details.js';
import {BRASS, CREPE} from '../engine/materials.js';
import {gaussian} from '../engine/math.js';
import {addPanel} from '../engine/panel.js';
import {completePath, offsetPath} from '../engine/paths.js';
import {addGatheredSkirt} from '../parts.js';

const NECKLINE = 'M268 40 C268 76 280 98 300 98';
const ARMHOLE = 'M234 120 C248 106 250 76 245 47';

export default function drawDress(scene) {
  addGatheredSkirt(scene, {material: CREPE, waist: [49, 206], hem: [158, 522]});
  addPanel(scene, {
    outline: completePath('M300 56 Q280 55 267 41 L256 112 L300 112'),
    material: CREPE,
    base: 0,
    albedo: 0.8,
    details: [
      createStitches(completePath('M268 47 Q280 60 300 61')),
      createSeam('M300 56 V110'),
    ],
  });
  addPanel(scene, {
    outline: completePath(
      'M300 98 C280 98 268 76 268 40 L245 47 C250 76 248 106 234 120 C233 150 248 180 251 212 L300 218',
    ),
    material: CREPE,
    base: 4,
    bevel: 60,
    inflation: 0.75,
    details: [
      createEmbossing(
        (x, y) =>
          9 *
          gaussian((Math.abs(x - 300) - 27) / 25) *
          gaussian((y - 134) / 27),
      ),
      createRipple({size: 26, height: 0.6}),
      createMirroredPair(
        createSeam,
        'M245 100 C264 112 271 130 272 150 S275 190 277 214',
        {
          depth: 0.6,
          puckering: 0.2,
        },
      ),
      createStitches(completePath(offsetPath(NECKLINE, 3.5))),
      createMirroredPair(createStitches, offsetPath(ARMHOLE, 3.5)),
      createMirroredPair(createFold, 'M238 150 Q254 172 274 182', 4, 1.5),
      createDrape('M292 150 L290 214', 4, 2),
      createDrape('M312 160 L310 214', 3, 1.6),
      createWrinkles({
        area: [300, 192, 42, 8],
        angle: 0,
        count: 6,
        length: 44,
        width: 2.5,
        height: 0.8,
      }),
    ],
  });
  addBelt(scene);
}

function addBelt(scene) {
  addPanel(scene, {
    outline: completePath(
      'M300 205 Q268 205 250 199 L248 215 Q268 222 300 222',
    ),
    material: CREPE,
    base: 12,
    bevel: 1.5,
    details: [
      createEmbossing(
        x => 32 * Math.sqrt(Math.max(1 - ((x - 300) / 54) ** 2, 0)),
      ),
      createStitches(completePath('M250 202 Q268 208 300 208')),
      createStitches(completePath('M249 212 Q268 219 300 219')),
    ],
  });
  addPanel(scene, {
    outline:
      'M293 202 h14 q4 0 4 4 v15 q0 4 -4 4 h-14 q-4 0 -4 -4 v-15 q0 -4 4 -4 v3.5 h-0.5 v16 h15 v-7 h-10 v-2 h10 v-7 h-14.5 Z',
    material: BRASS,
    base: 46,
    inflation: 1,
  });
}
