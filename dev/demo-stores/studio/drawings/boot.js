import {
  createEmbossing,
  createFold,
  createInlay,
  createRipple,
  createSeam,
  createShading,
  createStitches,
} from '../engine/details.js';
import {createMaterial, LEATHER, sampleFibers} from '../engine/materials.js';
import {gaussian, smoothstep} from '../engine/math.js';
import {addPanel} from '../engine/panel.js';
import {offsetPath, translatePath} from '../engine/paths.js';

const ELASTIC = createMaterial({
  color: '#2A2624',
  tint: 0.14,
  sheen: 1,
  texture: x => Math.sin(x * 1.7),
  bumpHeight: 0.3,
  mottling: 0.25,
});
const LINING = createMaterial({color: '#A77B52'});
const RUBBER = createMaterial({
  color: '#292523',
  texture: sampleFibers,
  bumpHeight: 0.08,
  gloss: 0.4,
  roughness: 0.7,
});
const WELT_LEATHER = createMaterial({
  color: '#8A5F3A',
  gloss: 0.4,
  roughness: 0.6,
});
const THREAD = createMaterial({color: '#E3CFA6'});

const GORE =
  'M138 140 C140 200 140 250 146 280 C154 316 214 318 226 284 C234 250 230 200 232 140';
const WELT =
  'M62 420 C130 422 190 424 240 432 C300 442 350 448 410 446 C470 444 516 438 550 426';

export default function drawBoot(scene) {
  addPanel(scene, {
    outline: 'M88 150 L76 96 Q84 88 96 92 L110 150 Z',
    material: ELASTIC,
    base: 0,
    grain: -12,
  });
  addPanel(scene, {
    outline: 'M88 138 C130 118 230 112 276 126 L260 160 H100 Z',
    material: LINING,
    base: -8,
    bevel: 2,
    details: [createShading('M100 146 H270', 14, 0.3)],
  });
  addPanel(scene, {
    outline:
      'M87 136 C130 150 220 148 277 125 C276 170 276 220 292 258 C312 304 376 336 440 350 C480 358 516 360 532 380 C542 394 544 414 542 440 L410 470 L70 450 C56 390 66 340 84 296 C96 256 94 190 87 136 Z',
    material: LEATHER,
    base: 4,
    bevel: 110,
    inflation: 0.62,
    details: [
      createEmbossing(
        (x, y) =>
          16 * smoothstep(200, 130, y) * gaussian((x - 182) / 70) -
          9 * gaussian((x - 236) / 70) * gaussian((y - 410) / 50),
      ),
      createRipple({size: 60, height: 0.7, angle: 30}),
      createInlay(`M138 120 L${GORE.slice(1)} V120 Z`, ELASTIC, -2.5),
      createStitches(offsetPath(GORE, 5), {pitch: 4.5, width: 0.7}),
      createStitches(offsetPath(GORE, 9), {pitch: 4.5, width: 0.7}),
      createSeam('M186 309 Q190 370 202 430', {puckering: 0.05}),
      createStitches('M191 316 Q195 370 207 430', {pitch: 4.5, width: 0.7}),
      createSeam('M80 310 C120 318 150 360 156 426', {
        depth: 0.6,
        puckering: 0.05,
      }),
      createStitches('M78 315 C116 323 145 363 151 426', {
        pitch: 4.5,
        width: 0.7,
      }),
      createFold('M304 262 Q270 280 244 310', 6, 2),
      createFold('M330 292 Q296 306 270 336', 5, 1.6),
      createFold('M420 336 Q404 366 410 400', 4, -1.6),
      createFold('M398 330 Q382 356 386 386', 3, -1.1),
    ],
  });
  addPanel(scene, {
    outline: `${WELT} Q555 438 550 450 C510 468 460 476 400 476 C330 476 270 462 206 456 L202 476 H72 Q62 476 61 466 Z`,
    material: RUBBER,
    base: 26,
    bevel: 3,
    inflation: 1,
    details: [
      createEmbossing(
        x => 30 * Math.sqrt(Math.max(1 - ((x - 306) / 250) ** 4, 0)),
      ),
      createInlay(
        [
          ...translatePath(WELT, -4, -4),
          ...translatePath(WELT, 4, 11).reverse(),
        ],
        WELT_LEATHER,
        1,
      ),
      createStitches(translatePath(WELT, 0, 4), {
        pitch: 8,
        width: 0.9,
        thread: THREAD,
      }),
      createSeam('M60 452 L206 456', {puckering: 0}),
      [84, 110, 136, 162, 184, 340, 368, 396, 424, 452].map(x =>
        createSeam(`M${x} 468 v12`, {depth: 3, puckering: 0, width: 1.5}),
      ),
    ],
  });
  scene.addFloorShadow('M64 470 H206 V479 H64 Z');
  scene.addFloorShadow('M320 470 H490 Q460 480 340 478 Z');
  scene.floorShadows.push({
    outline: scene.tracePath('M180 464 H340 V478 H180 Z'),
    blur: 6,
    opacity: 0.4,
  });
}
