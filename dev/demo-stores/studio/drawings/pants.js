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
import {HORN, TWILL} from '../engine/materials.js';
import {addPanel} from '../engine/panel.js';
import {completePath} from '../engine/paths.js';
import {addButton, loosenOutlines} from '../parts.js';

export default function drawPants(scene) {
  loosenOutlines(scene, 0.9);
  addPanel(scene, {
    outline: completePath('M300 37 Q250 37 220 43 L222 64 H300'),
    material: TWILL,
    albedo: 0.6,
    base: 0,
    details: [createEmbossing((x, y) => (40 - y) / 4)],
  });
  addPanel(scene, {
    outline: completePath(
      'M300 66 L218 60 C208 96 198 130 197 176 C196 250 200 320 200 380 C200 440 198 500 200 556 Q236 566 272 558 C276 500 278 440 282 380 C286 320 292 270 300 222',
    ),
    material: TWILL,
    base: 3,
    bevel: 42,
    inflation: 0.62,
    details: [
      createRipple({size: 36, height: 1.3}),
      createMirroredPair(createFold, 'M250 40 Q240 340 235 598', 2.4, 2.2, 0),
      createSeam('M300 66 V224', {depth: 1.4}),
      createStitches('M319 68 V156 Q318 174 301 178'),
      createMirroredPair(createSeam, 'M238 64 Q226 108 200 140', {depth: 2}),
      createMirroredPair(createStitches, 'M242 66 Q230 110 201 146'),
      createMirroredPair(createStitches, 'M198 543 Q236 552 274 545'),
      createMirroredPair(
        createSeam,
        'M204 150 C202 250 206 320 205 380 S203 500 205 558',
        {
          depth: 0.4,
        },
      ),
      createMirroredPair(createFold, 'M300 214 Q260 200 214 166', 6, 2.4),
      createFold('M298 226 Q266 240 226 290', 5, 3.5),
      createFold('M302 224 Q340 228 386 252', 4, 2.6),
      createFold('M306 250 Q330 310 344 390', 6, 3.5),
      createWrinkles({
        area: [240, 380, 18, 34],
        angle: -35,
        count: 3,
        length: 90,
        width: 6,
        height: 2,
      }),
      createWrinkles({
        area: [360, 390, 18, 34],
        angle: 40,
        count: 3,
        length: 90,
        width: 6,
        height: 2,
      }),
      createFold('M198 480 Q232 496 276 530', 8, 3.5),
      createFold('M404 470 Q372 504 326 516', 8, 3.5),
      createDrape('M270 400 Q258 480 258 566', 6, -3),
      createWrinkles({
        area: [300, 300, 90, 220],
        angle: 60,
        spread: 30,
        count: 14,
        length: 60,
        width: 3,
        height: 0.5,
      }),
    ],
  });
  addPanel(scene, {
    outline: completePath('M300 51 Q250 51 220 42 L217 62 Q250 72 300 72'),
    material: TWILL,
    lift: 3,
    stiffness: 6,
    bevel: 3,
    details: [
      createStitches(completePath('M220 45 Q250 54 300 54')),
      createStitches(completePath('M217 59 Q250 69 300 69')),
      createSeam('M292 50 V73'),
    ],
  });
  for (const [x, y] of [
    [224, 43],
    [260, 48],
    [333, 48],
    [369, 43],
  ]) {
    addPanel(scene, {
      outline: `M${x} ${y} h7 v27 h-7 Z`,
      material: TWILL,
      bevel: 2,
    });
  }
  addButton(scene, {x: 302, y: 61, radius: 5.5, material: HORN});
}
