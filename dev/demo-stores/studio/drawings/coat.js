import {
  createDrape,
  createEmbossing,
  createFold,
  createInlay,
  createMirroredPair,
  createRipple,
  createSeam,
  createStitches,
  createWrinkles,
} from '../engine/details.js';
import {HORN, SATIN, TWILL} from '../engine/materials.js';
import {gaussian} from '../engine/math.js';
import {addPanel} from '../engine/panel.js';
import {completePath} from '../engine/paths.js';
import {
  addButton,
  addNeckLabel,
  drawBothSides,
  loosenOutlines,
} from '../parts.js';

export default function drawCoat(scene) {
  loosenOutlines(scene, 0.5);
  addPanel(scene, {
    outline: completePath('M300 44 H272 L260 170 H300'),
    material: SATIN,
    base: 0,
    albedo: 0.5,
  });
  addPanel(scene, {
    outline: completePath('M300 36 Q284 36 272 34 L266 60 Q284 56 300 56'),
    material: TWILL,
    albedo: 0.8,
    lift: 3,
  });
  addNeckLabel(scene, 66);
  drawBothSides((orientPath, sign) => addSleeve(scene, orientPath, sign));
  addPanel(scene, {
    outline: completePath(
      'M300 148 C284 116 272 84 270 52 C250 64 226 70 204 78 C212 110 218 140 218 170 C220 204 232 232 234 256 C216 300 196 440 178 548 Q206 562 236 558 Q268 568 300 564',
    ),
    material: TWILL,
    base: 12,
    bevel: 36,
    inflation: 0.55,
    details: [
      createRipple({size: 44, height: 1}),
      createMirroredPair(createDrape, 'M248 264 Q226 420 212 572', 10, 10),
      createDrape('M284 270 Q274 420 268 576', 11, 9),
      createMirroredPair(createDrape, 'M236 150 L250 256', 5, 4),
      createWrinkles({
        area: [300, 258, 56, 3],
        angle: 90,
        spread: 12,
        count: 12,
        length: 84,
        width: 3,
        height: 2.2,
      }),
      createSeam('M338 150 C338 300 334 420 344 568', {
        depth: 2.4,
        puckering: 0.15,
      }),
      createStitches('M333 150 C333 300 329 420 339 568'),
      createMirroredPair(
        createInlay,
        'M236 312 l9 2 l-16 56 l-9 -2 Z',
        TWILL,
        2,
      ),
      createStitches(
        completePath('M180 538 Q206 552 236 548 Q268 558 300 554'),
      ),
    ],
  });
  drawBothSides((orientPath, sign) => {
    addPanel(scene, {
      outline: orientPath('M206 76 L250 62 L256 67 L252 73 L208 86 Z'),
      material: TWILL,
      bevel: 2,
      lift: 3,
    });
    addLapel(scene, orientPath, sign);
    for (const y of [186, 224, 304, 350]) {
      addButton(scene, {x: 300 - 24 * sign, y, radius: 5.6, material: HORN});
    }
  });
  addBelt(scene);
}

function addSleeve(scene, orientPath, sign) {
  addPanel(scene, {
    outline: orientPath(
      'M206 77 C188 82 182 108 178 136 C172 180 160 220 158 258 C156 300 158 340 160 374 Q182 382 204 376 C206 330 210 296 214 262 L230 170 Z',
    ),
    material: TWILL,
    base: 0,
    bevel: 34,
    inflation: 0.7,
    details: [
      createRipple({size: 30, height: 1.1}),
      createFold(orientPath('M212 120 Q192 180 184 246'), 6, 4),
      createFold(orientPath('M216 220 Q188 240 160 280'), 4, 3),
      createWrinkles({
        area: [300 - 118 * sign, 346, 16, 2],
        angle: 90,
        count: 4,
        length: 60,
        width: 2.6,
        height: 1.8,
      }),
    ],
  });
  addPanel(scene, {
    outline: orientPath(
      'M158 342 Q182 348 206 344 L205 355 Q182 359 158 353 Z',
    ),
    material: TWILL,
    bevel: 2,
  });
  addButton(scene, {x: 300 - 128 * sign, y: 351, radius: 3.6, material: HORN});
}

function addLapel(scene, orientPath, sign) {
  const roll = createEmbossing(x => 9 * gaussian((x - 300) / 60));
  addPanel(scene, {
    outline: orientPath(
      'M275 88 C284 116 296 142 322 172 C282 160 248 138 230 108 Z',
    ),
    material: TWILL,
    base: 30 - sign,
    details: [
      roll,
      createStitches(orientPath('M272 93 L236 110 C252 136 282 155 308 164')),
    ],
  });
  addPanel(scene, {
    outline: orientPath(
      'M272 34 C270 54 272 72 277 88 L238 98 Q246 60 272 34 Z',
    ),
    material: TWILL,
    base: 35,
    details: [
      roll,
      createStitches(orientPath('M274 85 L243 93 Q250 62 270 42')),
    ],
  });
}

function addBelt(scene) {
  addPanel(scene, {
    outline: completePath(
      'M300 254 Q260 254 232 247 L231 266 Q260 273 300 273',
    ),
    material: TWILL,
    stiffness: 6,
    lift: 5,
    bevel: 2,
    details: [0, 6, 12].map(offset =>
      createStitches(completePath(`M232 ${250 + offset} q28 7 68 7`)),
    ),
  });
  addPanel(scene, {
    outline:
      'M312 256 C346 262 358 300 362 372 L352 382 L343 372 C340 316 334 282 312 273 Z',
    material: TWILL,
    base: 42,
    bevel: 3,
  });
  addPanel(scene, {
    outline:
      'M288 249 h22 q4 0 4 4 v22 q0 4 -4 4 h-22 q-4 0 -4 -4 v-22 q0 -4 4 -4 Z',
    material: HORN,
    base: 44,
    details: [createInlay('M289 254 h20 v20 h-20 Z', TWILL, -2)],
  });
}
