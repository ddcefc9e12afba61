import {
  createDrape,
  createFold,
  createMirroredPair,
  createRipple,
  createSeam,
  createStitches,
  createWrinkles,
} from '../engine/details.js';
import {FINE_RIB, JERSEY} from '../engine/materials.js';
import {addPanel} from '../engine/panel.js';
import {completePath, offsetPath, translatePath} from '../engine/paths.js';
import {addNeckLabel, drawBothSides, loosenOutlines} from '../parts.js';

const HEM = 'M170 508 Q240 519 300 517 T430 508';
const SLEEVE_HEM = 'M74 236 Q108 262 152 268';
const COLLAR_SEAM = 'M243 85 C246 120 270 137 300 137';

export default function drawTShirt(scene) {
  loosenOutlines(scene);
  addPanel(scene, {
    outline: completePath('M300 88 Q268 88 252 78 L246 140 H300'),
    material: JERSEY,
    base: 0,
    albedo: 0.85,
  });
  addPanel(scene, {
    outline: completePath('M300 86 Q270 86 254 77 L252 90 Q270 98 300 98'),
    material: FINE_RIB,
    albedo: 0.9,
  });
  addNeckLabel(scene, 101);
  drawBothSides((orientPath, sign) =>
    addPanel(scene, {
      outline: orientPath(
        'M160 117 C130 128 112 166 96 200 Q82 226 71 246 Q108 274 150 279 L190 230 Z',
      ),
      material: JERSEY,
      base: 2,
      bevel: 30,
      inflation: 0.5,
      details: [
        createRipple({size: 30, height: 1.3, angle: 90 + 25 * sign}),
        createDrape(orientPath('M168 160 Q146 210 126 284'), 8, 7),
        createDrape(orientPath('M174 212 Q158 240 146 284'), 4, -5),
        createFold(orientPath('M150 140 Q118 190 100 256'), 7, 3),
        [0, -3].map(distance =>
          createStitches(offsetPath(orientPath(SLEEVE_HEM), distance * sign)),
        ),
      ],
    }),
  );
  addPanel(scene, {
    outline: completePath(
      'M300 130 C272 130 250 114 246 83 C218 96 184 106 158 117 C168 150 174 196 170 240 C172 300 178 350 174 410 Q171 470 167 522 Q240 533 300 531',
    ),
    material: JERSEY,
    base: 5,
    bevel: 64,
    inflation: 0.45,
    details: [
      createRipple({size: 70, height: 2, angle: 80}),
      createMirroredPair(createSeam, 'M246 92 C218 102 186 112 162 123', {
        depth: 0.6,
      }),
      createMirroredPair(createFold, 'M168 200 Q184 270 204 350', 7, 5),
      createDrape('M214 260 Q200 420 206 540', 17, 8),
      createDrape('M384 270 Q402 400 396 540', 16, 9),
      createDrape('M290 380 Q292 470 300 540', 22, 4),
      createFold('M190 270 Q250 400 390 480', 15, 6),
      createFold('M176 390 Q230 460 330 500', 10, 4),
      createWrinkles({
        area: [300, 400, 105, 90],
        angle: 55,
        spread: 16,
        count: 8,
        length: 110,
        width: 5,
        height: 0.9,
      }),
      createFold('M236 130 Q290 176 370 136', 5, 1.6),
      createStitches(HEM),
      createStitches(translatePath(HEM, 0, 3.5)),
      createStitches(completePath(offsetPath(COLLAR_SEAM, 3))),
    ],
  });
  addPanel(scene, {
    outline: 'M334 190 H392 V246 L363 257 L334 246 Z',
    material: JERSEY,
    lift: 0.8,
    details: [
      createStitches('M337 191 V244 L363 254 L389 244 V191'),
      createStitches('M334 200 H392'),
      createFold('M330 188 Q362 204 396 190', 7, 2),
    ],
  });
  addPanel(scene, {
    outline: completePath(
      'M300 123 C274 123 256 108 255 77 L243 84 C246 120 270 137 300 137',
    ),
    material: FINE_RIB,
    lift: 2.5,
    stiffness: 5,
  });
}
