import {
  createDrape,
  createFold,
  createMirroredPair,
  createRipple,
  createSeam,
  createStitches,
  createWrinkles,
} from '../engine/details.js';
import {OXFORD, PEARL} from '../engine/materials.js';
import {addPanel} from '../engine/panel.js';
import {completePath, offsetPath} from '../engine/paths.js';
import {
  addButton,
  addNeckLabel,
  drawBothSides,
  loosenOutlines,
} from '../parts.js';

const HEM = 'M184 496 C206 500 214 538 300 542';

export default function drawShirt(scene) {
  loosenOutlines(scene);
  addPanel(scene, {
    outline: completePath('M300 58 Q276 58 262 54 L250 90 L270 130 H300'),
    material: OXFORD,
    base: 0,
    details: [
      createSeam(completePath('M256 76 Q280 82 300 82')),
      createStitches(completePath('M260 58 Q276 62 300 62')),
    ],
  });
  addNeckLabel(scene, 87);
  drawBothSides((orientPath, sign) => addSleeve(scene, orientPath, sign));
  addPanel(scene, {
    outline: completePath(
      'M300 124 L258 78 C232 94 196 104 170 116 C178 150 186 196 184 236 C190 310 192 380 184 496 C206 500 214 538 300 542',
    ),
    material: OXFORD,
    base: 6,
    bevel: 56,
    inflation: 0.42,
    details: [
      createRipple({size: 46, height: 1.6, angle: 84}),
      createMirroredPair(createSeam, 'M254 98 L174 129', {depth: 0.6}),
      createMirroredPair(createStitches, 'M254 95 L173 126'),
      createMirroredPair(createStitches, 'M176 116 C184 150 192 196 188 240'),
      createMirroredPair(createFold, 'M184 196 Q200 270 222 350', 5, 4),
      createDrape('M226 290 Q218 420 232 550', 14, 7),
      createDrape('M380 280 Q388 400 366 550', 13, 7),
      createFold('M196 380 Q240 420 292 420', 7, 2.4),
      createFold('M410 340 Q366 400 308 420', 7, 2.4),
      createWrinkles({
        area: [300, 390, 96, 120],
        angle: 70,
        spread: 35,
        count: 20,
        length: 70,
        width: 3,
        height: 0.6,
      }),
      createStitches(completePath(offsetPath(HEM, -4))),
    ],
  });
  addPanel(scene, {
    outline: 'M289 112 H311 V542 H289 Z',
    material: OXFORD,
    lift: 0.7,
    bevel: 2,
    details: [
      createMirroredPair(createStitches, 'M292.5 112 V542'),
      createRipple({angle: 0, size: 22, height: 0.5}),
    ],
  });
  addPanel(scene, {
    outline:
      'M334 192 H388 V246 Q388 252 382 253 L361 258 L340 253 Q334 252 334 246 Z',
    material: OXFORD,
    lift: 0.6,
    bevel: 2,
    details: [
      createStitches('M337 193 V249 L361 255 L385 249 V193'),
      createStitches('M334 202 H388'),
    ],
  });
  drawBothSides(orientPath =>
    addPanel(scene, {
      outline: orientPath(
        'M262 54 C262 84 282 104 300 116 Q280 130 262 158 C248 136 242 106 246 84 Z',
      ),
      material: OXFORD,
      base: 22,
      bevel: 9,
      inflation: 0.7,
      details: [
        createStitches(
          orientPath('M294 116 Q277 129 262.5 151 C251 132 246 106 249.5 84'),
        ),
        createDrape(orientPath('M262 70 L264 160'), 16, 6),
      ],
    }),
  );
  for (const y of [132, 192, 256, 320, 384, 448]) {
    addButton(scene, {x: 300, y, radius: 4.8, material: PEARL});
  }
}

function addSleeve(scene, orientPath, sign) {
  addPanel(scene, {
    outline: orientPath(
      'M172 115 C148 126 140 160 132 204 C124 250 110 296 108 340 C106 384 106 430 116 466 L160 468 C170 430 168 390 172 350 C176 310 186 280 196 236 Z',
    ),
    material: OXFORD,
    base: 2,
    bevel: 30,
    inflation: 0.6,
    details: [
      createRipple({size: 28, height: 1.5, angle: 90 + 10 * sign}),
      createFold(orientPath('M180 170 Q152 230 134 310'), 6, 6),
      createFold(orientPath('M182 290 Q146 310 110 360'), 4, 4),
      createFold(orientPath('M106 320 Q136 350 176 356'), 4, 3.5),
      createFold(orientPath('M174 360 Q140 384 112 420'), 4, 3),
      createDrape(orientPath('M126 380 L130 470'), 3, -5),
      createDrape(orientPath('M152 400 L146 470'), 3, -4),
      createWrinkles({
        area: [300 - 158 * sign, 320, 20, 110],
        angle: 90 + 30 * sign,
        spread: 50,
        count: 14,
        length: 50,
        width: 2.2,
        height: 0.8,
      }),
    ],
  });
  addPanel(scene, {
    outline: orientPath('M116 462 L160 464 L159 502 Q138 506 117 501 Z'),
    material: OXFORD,
    base: 6,
    bevel: 14,
    details: [
      createStitches(orientPath('M116 466 L160 468')),
      createStitches(orientPath('M117 497 Q138 502 159 498')),
      createSeam(orientPath('M126 464 V504')),
    ],
  });
  addButton(scene, {x: 300 - 167 * sign, y: 484, radius: 3.8, material: PEARL});
}
