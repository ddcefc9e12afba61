import {emboss, inlay, ripple, seam} from '../engine/details.js';
import {FINE_RIB, TERRY} from '../engine/materials.js';
import {addPanel} from '../engine/panel.js';
import {createEllipse} from '../engine/paths.js';
import {loosenOutlines} from '../parts.js';

// From the bottom of the stack to the top.
const TOWELS = [
  {left: 72, right: 528, top: 352, bottom: 462},
  {left: 82, right: 516, top: 258, bottom: 364},
  {left: 96, right: 508, top: 170, bottom: 270},
];

export default function drawTowels(scene) {
  loosenOutlines(scene, 1.3);
  addPanel(scene, {
    outline:
      'M110 200 C116 166 140 140 170 134 Q300 126 436 134 C466 140 490 166 496 200 Z',
    material: TERRY,
    base: -20,
    bevel: 8,
    details: [emboss((x, y) => (y - 170) * 0.9), ripple({size: 60, angle: 0})],
  });
  TOWELS.forEach(towel => addTowel(scene, towel));
  scene.addFloorShadow(createEllipse(300, 458, 216, 10));
}

/** A folded towel seen from its rounded edge, with its layers showing at the right end. */
function addTowel(scene, {left, right, top, bottom}) {
  const middle = (top + bottom) / 2;
  const bandX = left + 64;
  addPanel(scene, {
    outline: `M${left + 50} ${top} Q300 ${top - 5} ${right - 40} ${top} C${right} ${top} ${right + 4} ${middle - 10} ${right - 7} ${middle}
      C${right + 6} ${middle + 12} ${right} ${bottom} ${right - 40} ${bottom} Q300 ${bottom + 5} ${left + 50} ${bottom}
      C${left - 16} ${bottom} ${left - 16} ${top} ${left + 50} ${top} Z`,
    material: TERRY,
    base: 0,
    bevel: 60,
    inflation: 0.95,
    details: [
      ripple({size: 50, height: 1.8, angle: 0}),
      inlay(
        `M${bandX + 8} ${top - 8} Q${bandX - 12} ${middle} ${bandX + 8} ${bottom + 8} h30 Q${bandX + 18} ${middle} ${bandX + 38} ${top - 8} Z`,
        FINE_RIB,
        -2.5,
      ),
      seam(
        `M${right} ${middle} Q300 ${middle + 8} ${bandX + 70} ${middle + 2}`,
        {depth: 10, width: 2.4, puckering: 0.5},
      ),
    ],
  });
}
