import {
  createDrape,
  createFold,
  createRipple,
  createWrinkles,
} from '../engine/details.js';
import {LINEN} from '../engine/materials.js';
import {addPanel} from '../engine/panel.js';
import {createCurve, createEllipse} from '../engine/paths.js';
import {addTube} from '../engine/surface.js';

const COVER = {...LINEN, bumpHeight: 0.24, mottling: 0.26};
const OUTLINE =
  'M300 116 C370 116 440 104 494 88 Q508 86 506 100 C494 170 496 240 498 300 S500 430 510 488 Q512 502 496 502 C430 498 370 504 300 504 S170 498 104 502 Q88 502 90 488 C100 430 100 360 102 300 S104 170 92 102 Q90 88 104 90 C160 104 230 116 300 116 Z';

export default function drawPillow(scene) {
  addPanel(scene, {
    outline: OUTLINE,
    material: COVER,
    base: 0,
    bevel: 400,
    inflation: 0.95,
    details: [
      createRipple({size: 90, height: 2.2, angle: 40, stretch: 1.8}),
      createFold('M90 100 Q150 150 200 236', 10, 7),
      createFold('M110 90 Q180 130 250 180', 7, -4),
      createFold('M506 96 Q450 150 404 230', 10, 7),
      createFold('M510 496 Q450 450 390 400', 10, 6),
      createFold('M92 498 Q150 450 190 390', 9, 6),
      createDrape('M308 220 Q304 160 300 110', 24, -9),
      createWrinkles({
        area: [300, 116, 150, 6],
        angle: 90,
        count: 12,
        length: 80,
        width: 4,
        height: 2.6,
      }),
      createWrinkles({
        area: [300, 500, 160, 4],
        angle: 90,
        count: 12,
        length: 80,
        width: 4,
        height: 2.6,
      }),
      createWrinkles({
        area: [102, 300, 4, 150],
        angle: 0,
        count: 11,
        length: 84,
        width: 4,
        height: 2.6,
      }),
      createWrinkles({
        area: [498, 300, 4, 150],
        angle: 0,
        count: 11,
        length: 84,
        width: 4,
        height: 2.6,
      }),
    ],
  });
  const getEdgePoint = createCurve(OUTLINE);
  addTube(scene, {
    material: LINEN,
    steps: [900, 16],
    textureSize: [1650, 26],
    getCenter: ratio => [...getEdgePoint(ratio), 26],
    getRadius: () => 4.2,
  });
  scene.addFloorShadow(createEllipse(300, 503, 204, 7));
}
