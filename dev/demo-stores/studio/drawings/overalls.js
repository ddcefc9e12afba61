import {
  createDrape,
  createFold,
  createMirroredPair,
  createRipple,
  createSeam,
  createStitches,
} from '../engine/details.js';
import {BRASS, FINE_RIB, TWILL} from '../engine/materials.js';
import {addPanel} from '../engine/panel.js';
import {
  completePath,
  createCurve,
  createEllipse,
  offsetPath,
} from '../engine/paths.js';
import {addTube} from '../engine/surface.js';
import {drawBothSides, loosenOutlines} from '../parts.js';

const CORDUROY = {...FINE_RIB, luster: 0.15};
const BIB_EDGE = 'M300 134 H238 C238 180 230 222 202 240';
const POCKET_OPENING = 'M244 262 C244 296 226 314 192 318';

export default function drawOveralls(scene) {
  loosenOutlines(scene, 0.9);
  addPanel(scene, {
    outline: completePath(
      'M300 108 C282 92 272 66 266 44 L238 48 C246 100 262 130 256 160 L208 232 H300',
    ),
    material: TWILL,
    base: -8,
    albedo: 0.7,
    details: [createSeam('M300 108 L272 140')],
  });
  addPanel(scene, {
    outline: completePath(
      `${BIB_EDGE} C194 270 186 310 186 350 C186 410 190 470 194 530 H280 C284 480 290 430 300 392`,
    ),
    material: CORDUROY,
    base: 2,
    bevel: 40,
    inflation: 0.5,
    details: [
      createRipple({size: 50, height: 1.8}),
      createStitches(completePath(offsetPath(BIB_EDGE, -4))),
      createStitches('M238 152 H362'),
      [242, 261].map(y => [
        createSeam(`M196 ${y} Q300 ${y + 5} 404 ${y}`),
        createStitches(`M196 ${y + 3} Q300 ${y + 8} 404 ${y + 3}`),
      ]),
      createSeam('M300 264 V394', {depth: 1.4}),
      createStitches('M320 264 V332 Q319 348 301 352'),
      createMirroredPair(createSeam, POCKET_OPENING, {depth: 2}),
      createMirroredPair(createStitches, offsetPath(POCKET_OPENING, -5)),
      createFold('M300 384 Q256 386 210 420', 7, 4),
      createFold('M302 388 Q344 404 384 460', 8, 4.5),
      createMirroredPair(createDrape, 'M226 380 L236 534', 10, 5),
    ],
  });
  addPanel(scene, {
    outline: 'M266 168 H334 V214 L300 228 L266 214 Z',
    material: CORDUROY,
    bevel: 3,
    details: [
      createStitches('M269 169 V212 L300 224 L331 212 V169'),
      createStitches('M266 178 H334'),
    ],
  });
  drawBothSides((orientPath, sign) => {
    addPanel(scene, {
      outline: orientPath(
        'M190 520 Q236 528 284 522 L283 554 Q236 561 191 553 Z',
      ),
      material: TWILL,
      base: 10,
      bevel: 10,
      albedo: 1.15,
      details: [createRipple({size: 24, height: 1})],
    });
    addPanel(scene, {
      outline: orientPath('M237 48 Q250 38 266 42 L268 118 H241 Z'),
      material: CORDUROY,
      base: 6,
      details: [
        createStitches(orientPath('M240 48 L244 116')),
        createStitches(orientPath('M263 44 L265 116')),
      ],
    });
    const getClaspPoint = createCurve(
      orientPath(
        'M240 116 H269 C269 130 261 132 262 142 C264 156 245 156 247 142 C248 132 240 130 240 116',
      ),
    );
    addTube(scene, {
      material: BRASS,
      getCenter: ratio => [...scene.warp(getClaspPoint(ratio)), 20],
      getRadius: () => 1.7,
    });
    for (const [x, y] of [
      [254.5, 144],
      [210, 252],
      [205, 276],
    ]) {
      addPanel(scene, {
        outline: createEllipse(300 - (300 - x) * sign, y, 5.4),
        material: BRASS,
        inflation: 0.8,
      });
    }
  });
}
