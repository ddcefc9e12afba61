import {
  createFold,
  createInlay,
  createMirroredPair,
  createRipple,
  createSeam,
  createShading,
  createStitches,
  createStroke,
  createWrinkles,
} from '../engine/details.js';
import {BRASS, createMaterial, LEATHER, TWILL} from '../engine/materials.js';
import {addPanel} from '../engine/panel.js';
import {completePath, createEllipse, offsetPath} from '../engine/paths.js';
import {drawBothSides, loosenOutlines} from '../parts.js';

const CANVAS = {...TWILL, bumpHeight: 0.14, mottling: 0.12};
const TAN_LEATHER = createMaterial({
  color: '#9A6238',
  texture: LEATHER.texture,
  bumpHeight: 0.06,
  mottling: 0.08,
  gloss: 0.4,
  roughness: 0.6,
});
const ZIP_TEETH = {
  ...BRASS,
  texture: (x, y) => Math.sin((x + y) * 1.9),
  bumpHeight: 0.3,
  mottling: 0.5,
};
const MAIN_ZIP = completePath('M154 340 C154 200 186 122 300 120');
const POCKET = completePath(
  'M300 314 H196 Q180 314 180 332 L178 454 Q178 474 198 475 Q250 479 300 479',
);

export default function drawBackpack(scene) {
  loosenOutlines(scene, 0.7);
  const handle = completePath('M268 112 C266 70 278 56 300 56');
  addPanel(scene, {
    outline: [...offsetPath(handle, 7), ...offsetPath(handle, -7).reverse()],
    material: TAN_LEATHER,
    base: 0,
    details: [createStitches(handle)],
  });
  drawBothSides(orientPath =>
    addPanel(scene, {
      outline: orientPath(
        'M190 160 C130 190 108 300 112 400 Q116 450 146 490 L156 476 Q136 440 136 396 C136 320 150 250 190 210 Z',
      ),
      material: CANVAS,
      base: -10,
      bevel: 10,
      albedo: 0.75,
    }),
  );
  addPanel(scene, {
    outline: completePath(
      'M300 96 C180 98 140 170 136 320 C134 380 132 440 136 492 Q138 528 176 532 Q240 537 300 537',
    ),
    material: CANVAS,
    base: 0,
    bevel: 90,
    inflation: 0.7,
    details: [
      createRipple({size: 80, height: 2.4, angle: 50, stretch: 2}),
      createSeam(MAIN_ZIP, {depth: 3, width: 1.5, puckering: 0.5}),
      createStroke(MAIN_ZIP, 4.5, ZIP_TEETH),
      createStitches(offsetPath(MAIN_ZIP, 10)),
      createMirroredPair(createFold, 'M160 230 Q200 280 260 304', 9, 3.5),
      createInlay('M120 462 Q300 486 480 462 V550 H120 Z', TAN_LEATHER, 1.5),
      createStitches('M130 469 Q300 492 470 469', {pitch: 5.5, width: 0.8}),
    ],
  });
  addPanel(scene, {
    outline: POCKET,
    material: CANVAS,
    stiffness: 10,
    lift: 3,
    bevel: 22,
    inflation: 0.7,
    details: [
      createRipple({size: 60, height: 1.8, angle: 10}),
      createStitches(offsetPath(POCKET, -5)),
      createSeam('M186 350 Q300 356 414 350', {
        depth: 3,
        width: 1.4,
        puckering: 0.5,
      }),
      createStroke('M192 350 Q300 356 408 350', 4.5, ZIP_TEETH),
      createStitches('M184 338 Q300 344 416 338'),
      createWrinkles({
        area: [300, 474, 100, 2],
        angle: 90,
        count: 7,
        length: 56,
        width: 3.4,
        height: 1.6,
      }),
    ],
  });
  addPanel(scene, {
    outline: 'M300 190 L330 220 L300 250 L270 220 Z',
    material: TAN_LEATHER,
    bevel: 2,
    details: [
      createStitches('M300 196 L324 220 L300 244 L276 220 Z'),
      createMirroredPair(createShading, 'M294 210 V230', 1.6, 0.15),
    ],
  });
  addZipPull(scene, 208, 351);
  addZipPull(scene, 422, 212);
  scene.addFloorShadow(createEllipse(300, 531, 136, 8));
}

function addZipPull(scene, x, y) {
  addPanel(scene, {
    outline: `M${x - 3} ${y + 10} h7 l3 40 l-11 1 Z`,
    material: TAN_LEATHER,
    lift: 4,
    stiffness: 6,
    bevel: 2,
  });
  addPanel(scene, {
    outline: createEllipse(x, y + 4, 5, 10),
    material: BRASS,
    lift: 3,
    inflation: 1,
  });
}
