import {
  createDrape,
  createFold,
  createMirroredPair,
  createRipple,
  createSeam,
  createStitches,
  createWrinkles,
} from '../engine/details.js';
import {FINE_RIB, FLEECE, STEEL, WHITE_COTTON} from '../engine/materials.js';
import {addPanel} from '../engine/panel.js';
import {
  completePath,
  createEllipse,
  offsetPath,
  toPoints,
} from '../engine/paths.js';
import {drawBothSides, loosenOutlines} from '../parts.js';

const POCKET_OPENING = 'M236 378 C232 410 220 432 202 446';

export default function drawHoodie(scene) {
  loosenOutlines(scene);
  addPanel(scene, {
    outline: completePath('M300 490 H188 L193 538 Q240 544 300 543'),
    material: FINE_RIB,
    base: 3,
    bevel: 24,
    inflation: 0.45,
    details: [createRipple({height: 1.5, size: 24})],
  });
  addPanel(scene, {
    outline: completePath(
      'M300 140 H240 C210 152 180 162 154 182 C164 220 174 250 174 290 C178 360 170 430 176 484 Q178 500 192 502 Q240 508 300 507',
    ),
    material: FLEECE,
    base: 6,
    bevel: 45,
    inflation: 0.5,
    details: [
      createRipple({size: 70, height: 2.6, angle: 60, stretch: 2}),
      createMirroredPair(createFold, 'M172 250 Q190 320 226 380', 8, 6),
      createFold('M190 310 Q290 370 410 344', 9, 4),
      createFold('M220 200 Q290 270 390 210', 8, 2.5),
      createWrinkles({
        area: [300, 500, 110, 3],
        angle: 90,
        count: 18,
        length: 44,
        width: 3,
        height: 1.6,
      }),
    ],
  });
  addPanel(scene, {
    outline: completePath(
      'M300 378 H236 C232 410 220 432 202 446 L210 492 Q250 497 300 497',
    ),
    material: FLEECE,
    bevel: 14,
    inflation: 0.35,
    details: [
      createStitches(completePath('M236 382 H300')),
      createMirroredPair(createStitches, offsetPath(POCKET_OPENING, -9)),
      createStitches(completePath('M206 446 L213 489 Q250 493 300 493')),
      createMirroredPair(createFold, 'M214 404 Q250 436 270 480', 9, 3),
    ],
  });
  drawBothSides((orientPath, sign) => addSleeve(scene, orientPath, sign));
  addHood(scene);
  addDrawstring(scene, 'M282 190 C276 230 284 262 278 300');
  addDrawstring(scene, 'M318 190 C324 226 316 256 324 288');
}

function addSleeve(scene, orientPath, sign) {
  addPanel(scene, {
    outline: orientPath('M100 486 L146 488 L144 538 Q124 542 105 537 Z'),
    material: FINE_RIB,
    base: 5,
    bevel: 20,
  });
  addPanel(scene, {
    outline: orientPath(
      'M158 178 C132 192 122 224 112 266 C102 310 90 350 88 396 C86 436 84 468 93 488 Q100 499 124 499 Q146 500 152 490 C162 460 158 424 162 390 C166 350 176 326 182 290 C184 250 176 206 158 178 Z',
    ),
    material: FLEECE,
    base: 9,
    bevel: 40,
    inflation: 0.62,
    details: [
      createRipple({size: 36, height: 1.8, angle: 90 + 14 * sign}),
      createFold(orientPath('M180 250 Q144 280 108 346'), 7, 6),
      createFold(orientPath('M172 346 Q134 354 92 396'), 6, 6),
      createFold(orientPath('M86 380 Q120 410 164 408'), 5, 4),
      createWrinkles({
        area: [300 - 178 * sign, 456, 12, 22],
        angle: 20 * sign,
        count: 5,
        length: 80,
        width: 4,
        height: 3.4,
      }),
      createWrinkles({
        area: [300 - 178 * sign, 496, 24, 2],
        angle: 90,
        count: 6,
        length: 40,
        width: 2.4,
        height: 2,
      }),
      createStitches(orientPath('M152 183 C170 212 178 250 176 292')),
    ],
  });
}

function addHood(scene) {
  addPanel(scene, {
    outline: completePath('M300 52 C262 52 240 80 238 124 L280 180 H300'),
    material: FLEECE,
    base: 14,
    albedo: 0.72,
    details: [
      createSeam('M300 52 V180', {depth: 2}),
      createMirroredPair(createDrape, 'M290 170 Q270 130 262 70', 7, 4),
      createSeam(completePath('M250 140 Q276 152 300 152')),
    ],
  });
  const rim = 'M300 66 C274 66 256 84 256 112 C256 144 282 164 310 186';
  drawBothSides((orientPath, sign) =>
    addPanel(scene, {
      outline: orientPath(
        'M303 42 C258 40 232 62 222 98 C216 120 206 138 212 156 C224 184 270 200 310 196 L310 186 C282 164 256 144 256 112 C256 84 274 66 303 66 Z',
      ),
      material: FLEECE,
      base: 29 - sign,
      bevel: 22,
      inflation: 0.7,
      details: [
        createStitches(offsetPath(orientPath(rim), 14 * sign)),
        createFold(orientPath('M222 100 Q224 156 280 192'), 5, -5),
        createFold(orientPath('M250 56 Q228 100 238 150'), 4, 2),
      ],
    }),
  );
}

function addDrawstring(scene, path) {
  const [[startX, startY], [endX, endY]] = [
    toPoints(path)[0],
    toPoints(path).at(-1),
  ];
  addPanel(scene, {
    outline: createEllipse(startX, startY - 4, 5),
    material: STEEL,
    inflation: 0.8,
  });
  const cord = [[startX, startY - 5], ...toPoints(path)];
  addPanel(scene, {
    outline: [...offsetPath(cord, 2.8), ...offsetPath(cord, -2.8).reverse()],
    material: WHITE_COTTON,
    lift: 3,
    stiffness: 8,
    inflation: 1,
  });
  addPanel(scene, {
    outline: `M${endX - 2.6} ${endY - 1} h5.2 v15 h-5.2 Z`,
    material: STEEL,
    lift: 3,
    inflation: 1,
  });
}
