import {
  createEmbossing,
  createFold,
  createMirroredPair,
  createRipple,
  createSeam,
  createWrinkles,
} from '../engine/details.js';
import {KNIT, RIB} from '../engine/materials.js';
import {gaussian, smoothstep, TAU} from '../engine/math.js';
import {addPanel} from '../engine/panel.js';
import {completePath} from '../engine/paths.js';
import {addNeckLabel, drawBothSides, loosenOutlines} from '../parts.js';

const CABLES = [
  {x: 300, width: 13, period: 64},
  {x: 249, width: 7.5, period: 44},
  {x: 351, width: 7.5, period: 44},
  {x: 208, width: 7.5, period: 44},
  {x: 392, width: 7.5, period: 44},
];

export default function drawSweater(scene) {
  loosenOutlines(scene);
  addPanel(scene, {
    outline: completePath('M300 84 Q268 84 252 76 L240 140 H300'),
    material: KNIT,
    base: 0,
    albedo: 0.8,
  });
  addPanel(scene, {
    outline: completePath('M300 80 Q270 80 253 72 L250 88 Q270 98 300 98'),
    material: RIB,
    albedo: 0.9,
  });
  addNeckLabel(scene, 100);
  addPanel(scene, {
    outline: completePath('M300 470 H188 L192 520 Q240 527 300 526'),
    material: RIB,
    base: 3,
    bevel: 24,
    inflation: 0.45,
    details: [createRipple({height: 1.5})],
  });
  addPanel(scene, {
    outline: completePath(
      'M300 132 C268 132 246 112 242 86 C214 98 180 106 156 122 C160 170 172 210 174 250 C178 330 170 420 176 466 Q178 484 192 487 Q240 493 300 492',
    ),
    material: KNIT,
    base: 6,
    bevel: 45,
    inflation: 0.5,
    details: [
      createEmbossing(
        (x, y) =>
          CABLES.reduce((sum, cable) => sum + getCableHeight(cable, x, y), 0) *
          smoothstep(492, 478, y),
      ),
      createRipple({size: 70, height: 3, angle: 70, stretch: 2}),
      createMirroredPair(createFold, 'M172 210 Q186 290 226 350', 10, 6),
      createFold('M176 430 Q250 470 350 456', 9, 5),
      createFold('M430 400 Q380 446 300 474', 8, 4),
    ],
  });
  drawBothSides((orientPath, sign) => {
    addPanel(scene, {
      outline: orientPath('M88 456 L136 460 L134 514 Q112 518 93 512 Z'),
      material: RIB,
      base: 5,
      bevel: 20,
      grain: 0,
    });
    addPanel(scene, {
      outline: orientPath(
        'M160 119 C132 130 118 166 108 214 C96 270 84 320 80 370 C77 410 74 440 82 462 Q88 474 112 474 Q136 476 142 464 C152 430 150 390 156 350 C162 310 172 280 180 240 C182 200 176 150 160 119 Z',
      ),
      material: KNIT,
      base: 8,
      bevel: 40,
      inflation: 0.62,
      grain: 10 * sign,
      details: [
        createRipple({size: 36, height: 1.8, angle: 90 + 14 * sign}),
        createFold(orientPath('M176 226 Q140 250 104 310'), 8, 5),
        createFold(orientPath('M164 316 Q128 326 88 366'), 7, 5),
        createFold(orientPath('M80 330 Q110 366 156 372'), 6, 4),
        createWrinkles({
          area: [300 - 188 * sign, 432, 14, 26],
          angle: 16 * sign,
          count: 5,
          length: 80,
          width: 5,
          height: 3.4,
        }),
        createSeam(orientPath('M155 122 C170 152 176 200 174 246'), {
          depth: 0.8,
        }),
      ],
    });
  });
  addPanel(scene, {
    outline: completePath(
      'M300 121 C274 121 256 102 254 72 Q244 76 238 88 C242 120 266 141 300 141',
    ),
    material: RIB,
    stiffness: 7,
    lift: 4,
    bevel: 10,
  });
}

/** Two strands that cross over and under each other, in a channel of purl stitches. */
function getCableHeight({x: centerX, width, period}, x, y) {
  const offset = x - centerX - 1.5 * Math.sin(y / 70 + centerX);
  const strandHeights = [0, Math.PI].map(shift => {
    const phase = (TAU * y) / period + shift;
    const distance = (offset - width * Math.sin(phase)) / (width * 0.95);
    return (
      Math.sqrt(Math.max(1 - distance ** 2, 0)) * (3.6 + 1.5 * Math.cos(phase))
    );
  });
  const border = 2 * gaussian((Math.abs(offset) - width * 2 - 5) / 2.2);
  return (
    Math.max(...strandHeights) +
    border -
    2.4 * smoothstep(width * 2 + 4, width * 2, Math.abs(offset))
  );
}
