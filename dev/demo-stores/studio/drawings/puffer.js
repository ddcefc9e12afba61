import {
  createEmbossing,
  createInlay,
  createRipple,
  createWrinkles,
} from '../engine/details.js';
import {createMaterial, FINE_RIB, NYLON, STEEL} from '../engine/materials.js';
import {createRange} from '../engine/math.js';
import {addPanel} from '../engine/panel.js';
import {completePath} from '../engine/paths.js';
import {addNeckLabel, drawBothSides, loosenOutlines} from '../parts.js';

const ZIP_TEETH = createMaterial({
  color: '#9A9B9E',
  isMetal: true,
  roughness: 0.4,
  texture: (x, y) => Math.sin(y * 2 + (x < 300 ? 0 : Math.PI)),
  bumpHeight: 0.4,
  mottling: 0.5,
});

// Each row is a seam between two baffles: [outer x, outer y, inner x, inner y].
const BODY_SEAMS = [
  [164, 178, 300, 184],
  [172, 244, 300, 254],
  [172, 312, 300, 324],
  [172, 380, 300, 394],
  [172, 448, 300, 462],
  [180, 510, 300, 524],
];
const SLEEVE_SEAMS = [
  [116, 186, 190, 204],
  [96, 246, 184, 268],
  [82, 308, 168, 326],
  [74, 370, 156, 384],
  [72, 430, 148, 440],
  [80, 488, 136, 494],
];

export default function drawPuffer(scene) {
  loosenOutlines(scene, 0.8);
  addPanel(scene, {
    outline: completePath('M300 56 Q262 56 244 68 L246 120 H300'),
    material: NYLON,
    base: 0,
    bevel: 16,
    albedo: 0.7,
    details: [createRipple({size: 14, height: 1})],
  });
  addNeckLabel(scene, 76);
  drawBothSides(orientPath => {
    addPanel(scene, {
      outline: orientPath('M84 480 L132 484 L129 514 Q106 517 86 511 Z'),
      material: FINE_RIB,
      base: 0,
      bevel: 18,
      albedo: 0.8,
    });
    addBaffle(scene, orientPath, {
      outline: 'M176 118 C144 124 120 150 116 186 Q150 204 190 204 Z',
      seams: [SLEEVE_SEAMS[0]],
      base: 0,
    });
    addBaffles(scene, orientPath, SLEEVE_SEAMS, {base: 0, innerBulge: 8});
    addBaffle(scene, orientPath, {
      outline:
        'M300 112 L246 92 C214 98 186 106 168 120 Q154 146 164 178 Q230 190 300 184 Z',
      seams: [BODY_SEAMS[0]],
      base: 10,
    });
    addBaffles(scene, orientPath, BODY_SEAMS, {base: 10, innerBulge: 0});
    addBaffle(scene, orientPath, {
      outline:
        'M244 66 C252 86 276 94 300 96 V142 C270 142 244 130 234 108 Q232 82 244 66 Z',
      seams: [[238, 120, 300, 136]],
      base: 30,
    });
  });
  addPanel(scene, {
    outline: 'M293 95 H307 V524 H293 Z',
    material: NYLON,
    stiffness: 5,
    lift: 0,
    bevel: 2,
    albedo: 0.75,
    details: [createInlay('M297 95 H303 V524 H297 Z', ZIP_TEETH, 0.6)],
  });
  addPanel(scene, {
    outline: 'M296 102 h8 l1.5 28 q-5.5 5 -11 0 Z',
    material: STEEL,
    lift: 3,
    bevel: 2,
    inflation: 1,
  });
}

function addBaffles(scene, orientPath, seams, {base, innerBulge}) {
  for (const index of createRange(seams.length - 1)) {
    const [top, bottom] = [seams[index], seams[index + 1]];
    const getMiddle = (first, second) => (first + second) / 2;
    const outline = `M${top[0]} ${top[1] - 1}
      Q${getMiddle(top[0], top[2])} ${top[3] + 1} ${top[2]} ${top[3] - 1}
      Q${getMiddle(top[2], bottom[2]) + innerBulge} ${getMiddle(top[3], bottom[3])} ${bottom[2]} ${bottom[3]}
      Q${getMiddle(bottom[0], bottom[2])} ${bottom[3] + 4} ${bottom[0]} ${bottom[1]}
      C${bottom[0] - 10} ${bottom[1] - 14} ${top[0] - 13} ${top[1] + 10} ${top[0]} ${top[1] - 1} Z`;
    addBaffle(scene, orientPath, {outline, seams: [top, bottom], base});
  }
}

/** One down-filled chamber, gathered along its `seams`. */
function addBaffle(scene, orientPath, {outline, seams, base}) {
  const gathers = seams.map(([outerX, outerY, innerX, innerY]) => {
    const [[x, y]] = orientPath([
      [(outerX + innerX) / 2, (outerY + innerY) / 2 + 3],
    ]);
    const halfWidth = (innerX - outerX) / 2;
    return createWrinkles({
      area: [x, y, halfWidth, 5],
      angle: 90,
      spread: 24,
      count: halfWidth / 5,
      length: 56,
      width: 2.4,
      height: 1.3,
    });
  });
  addPanel(scene, {
    outline: orientPath(outline),
    material: NYLON,
    base,
    bevel: 40,
    inflation: 0.7,
    details: [
      gathers,
      createRipple({size: 24, height: 0.9, stretch: 1.6}),
      createEmbossing(x => -((x - 300) ** 2) / 3000),
    ],
  });
}
