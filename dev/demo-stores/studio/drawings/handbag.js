import {
  createEmbossing,
  createFold,
  createMirroredPair,
  createRipple,
  createShading,
  createStitches,
} from '../engine/details.js';
import {BRASS, LEATHER, PEBBLED_LEATHER} from '../engine/materials.js';
import {addPanel} from '../engine/panel.js';
import {
  completePath,
  createCurve,
  createEllipse,
  offsetPath,
} from '../engine/paths.js';
import {addTube} from '../engine/surface.js';
import {drawBothSides} from '../parts.js';

const BODY =
  'M300 236 H140 Q128 236 126 250 C118 320 104 410 98 474 Q96 504 128 506 Q220 510 300 510';
const FLAP =
  'M300 224 H146 Q130 224 128 240 L117 330 Q114 356 142 362 C200 376 250 386 300 386';
const STITCH = {pitch: 5.5, width: 0.8};

export default function drawHandbag(scene) {
  const getHandlePoint = createCurve(
    'M214 204 C206 120 244 76 300 76 S394 120 386 204',
  );
  addTube(scene, {
    getCenter: ratio => [...getHandlePoint(ratio), 10],
    getRadius: () => 9.5,
    material: LEATHER,
  });
  drawBothSides(orientPath => {
    addPanel(scene, {
      outline: orientPath('M142 504 h22 q0 11 -11 11 t-11 -11 Z'),
      material: BRASS,
      base: 0,
      inflation: 1,
    });
    addPanel(scene, {
      outline: orientPath(
        'M134 244 L112 262 C106 330 92 420 90 474 Q90 496 116 500 Z',
      ),
      material: PEBBLED_LEATHER,
      base: 0,
      bevel: 12,
      albedo: 0.8,
    });
    const getRingPoint = createCurve(
      orientPath(createEllipse(214, 213, 13, 14)),
    );
    addTube(scene, {
      getCenter: ratio => [...getRingPoint(ratio), 16],
      getRadius: () => 3.2,
      material: BRASS,
    });
    addPanel(scene, {
      outline: orientPath(
        'M203 172 Q213 166 223 172 L223 202 Q214 210 205 202 Z',
      ),
      material: LEATHER,
      base: 18,
      bevel: 8,
      details: [createStitches(orientPath('M207 176 L208 198 H219 V176'))],
    });
  });
  addPanel(scene, {
    outline: completePath(BODY),
    material: PEBBLED_LEATHER,
    base: 10,
    bevel: 50,
    inflation: 0.55,
    details: [
      createRipple({size: 110, height: 1.6, stretch: 1.4}),
      createStitches(completePath(offsetPath(BODY, -8)), STITCH),
      createMirroredPair(createFold, 'M110 500 Q140 460 156 400', 10, 2),
    ],
  });
  addPanel(scene, {
    outline: completePath(FLAP),
    material: PEBBLED_LEATHER,
    base: 34,
    bevel: 9,
    inflation: 0.6,
    details: [
      createEmbossing(
        (x, y) =>
          10 -
          26 * Math.exp((224 - y) / 18) -
          (x - 300) ** 2 / 2400 -
          (y - 300) ** 2 / 1600,
      ),
      createStitches(completePath(offsetPath(FLAP, -7).slice(165)), STITCH),
      createShading(completePath(FLAP), 1.4, 0.45),
    ],
  });
  addPanel(scene, {
    outline:
      'M278 352 h44 q6 0 6 6 v44 q0 6 -6 6 h-44 q-6 0 -6 -6 v-44 q0 -6 6 -6 Z',
    material: BRASS,
    base: 46,
    bevel: 3,
    inflation: 1,
    details: [createEmbossing(x => (x - 300) * 0.3 - (x - 300) ** 2 / 260)],
  });
  addPanel(scene, {
    outline: createEllipse(300, 380, 12),
    material: BRASS,
    bevel: 3,
    inflation: 0.8,
  });
  addPanel(scene, {
    outline: 'M286 375 h28 a5 5 0 0 1 0 10 h-28 a5 5 0 0 1 0 -10 Z',
    material: BRASS,
    lift: 4,
    inflation: 1,
  });
  scene.addFloorShadow(createEllipse(300, 508, 178, 7));
}
