import {
  createEmbossing,
  createShading,
  createStitches,
} from '../engine/details.js';
import {BLACK_PLASTIC, createMaterial} from '../engine/materials.js';
import {gaussian} from '../engine/math.js';
import {addPanel} from '../engine/panel.js';
import {createEllipse, offsetPath} from '../engine/paths.js';

const PATENT_LEATHER = createMaterial({
  gloss: 0.9,
  roughness: 0.13,
  luster: 0.15,
});
const LINING = createMaterial({color: '#CFA983', gloss: 0.3, roughness: 0.6});
const SOLE = createMaterial({color: '#3A2A20', gloss: 0.3, roughness: 0.6});

const TOPLINE =
  'M104 124 C150 170 210 226 256 292 C290 340 318 384 368 392 Q402 396 424 382';
const FAR_TOPLINE =
  'M104 122 C140 124 210 186 266 252 C316 312 360 366 426 382';
const SHANK =
  'M72 246 C130 256 176 286 212 340 C246 392 268 458 336 468 C400 475 490 472 546 462';

export default function drawPump(scene) {
  addPanel(scene, {
    outline: `${FAR_TOPLINE} L400 420 L300 410 L110 200 Z`,
    material: PATENT_LEATHER,
    base: -14,
    bevel: 2,
  });
  addPanel(scene, {
    outline: [
      ...offsetPath(FAR_TOPLINE, 2.5),
      [400, 420],
      [300, 410],
      [110, 200],
    ],
    material: LINING,
    base: -14,
    bevel: 1,
    details: [
      createShading(TOPLINE, 12, 0.6),
      createStitches(offsetPath(FAR_TOPLINE, 6)),
    ],
  });
  addPanel(scene, {
    outline: 'M96 458 h15 v14 h-15 Z',
    material: BLACK_PLASTIC,
    base: 2,
    inflation: 1,
  });
  addPanel(scene, {
    outline:
      'M68 230 C70 262 88 290 93 340 C96 380 96 420 96 460 H111 C112 410 114 356 122 322 C128 296 144 280 166 286 L150 240 Z',
    material: PATENT_LEATHER,
    base: 2,
    bevel: 60,
    inflation: 0.9,
  });
  addPanel(scene, {
    outline: [
      ...offsetPath(SHANK, 4).slice(70),
      ...offsetPath(SHANK, -6).slice(70).reverse(),
    ],
    material: SOLE,
    base: 6,
  });
  addPanel(scene, {
    outline: `${TOPLINE} C460 404 510 428 542 448 Q553 456 546 462 C490 472 400 475 336 468 C268 458 246 392 212 340 C176 286 130 256 72 246 C56 206 76 154 104 124 Z`,
    material: PATENT_LEATHER,
    base: 10,
    bevel: 80,
    inflation: 0.9,
    details: [
      createEmbossing(
        (x, y) => 5 * gaussian((x - 120) / 50) * gaussian((y - 200) / 50),
      ),
      createStitches(offsetPath(TOPLINE, 4), {width: 0.4}),
    ],
  });
  scene.addFloorShadow(createEllipse(424, 471, 112, 5));
  scene.addFloorShadow(createEllipse(104, 471, 10, 2));
  scene.floorShadows.push({
    outline: createEllipse(260, 470, 170, 7),
    blur: 9,
    opacity: 0.2,
  });
}
