import {WOOL} from '../engine/materials.js';
import {addScaled, cross, normalizeVector, TAU} from '../engine/math.js';
import {createCurve, createEllipse} from '../engine/paths.js';
import {addLathe} from '../engine/surface.js';
import {addYarn} from '../parts.js';

const CENTER = [292, 282, 0];
const YARN_RADIUS = 6.2;

// Each band is a run of parallel turns, wound over the bands before it.
const BANDS = [
  {axis: [0.1, 1, 0.1], radius: 176, turns: [-17, 17]},
  {axis: [1, 0.25, -0.25], radius: 180, turns: [-9, 9]},
  {axis: [-0.5, 0.75, 0.75], radius: 184, turns: [-4, 5]},
  {axis: [0.72, 0.66, 0.3], radius: 188, turns: [-4, 3]},
  {axis: [-0.8, 0.42, -0.62], radius: 192, turns: [-2, 2]},
];

export default function drawYarnBall(scene) {
  addLathe(scene, {
    profile: 'M0 110 A172 172 0 0 1 0 454',
    x: CENTER[0],
    material: WOOL,
    getAlbedo: () => 0.5,
  });
  for (const band of BANDS) {
    for (let turn = band.turns[0]; turn <= band.turns[1]; turn++) {
      addTurn(scene, band, turn);
    }
  }
  const getTailPoint = createCurve(
    'M350 420 C400 452 520 452 520 482 C520 516 420 500 350 506 S250 530 190 516',
  );
  addYarn(scene, {
    getCenter: ratio => [...getTailPoint(ratio), 40],
    radius: YARN_RADIUS,
    length: 520,
  });
  scene.floorShadows.push(
    {outline: createEllipse(304, 466, 84, 12), blur: 7, opacity: 0.5},
    {outline: createEllipse(330, 466, 170, 24), blur: 16, opacity: 0.28},
    {outline: traceTailShadow(getTailPoint), blur: 3, opacity: 0.4},
  );
}

function addTurn(scene, {axis, radius}, turn) {
  const jitter = () => (scene.random() - 0.5) * 0.035;
  const normal = normalizeVector(axis.map(value => value + jitter()));
  const side = normalizeVector(cross(normal, [0, 0, 1]));
  const front = cross(side, normal);
  const latitude = (turn * YARN_RADIUS * 1.95) / radius;
  const turnRadius = radius * Math.cos(latitude);
  const turnCenter = addScaled(CENTER, normal, radius * Math.sin(latitude));
  addYarn(scene, {
    radius: YARN_RADIUS,
    length: TAU * turnRadius,
    up: normal,
    getCenter: ratio =>
      addScaled(
        addScaled(turnCenter, side, turnRadius * Math.sin(TAU * ratio)),
        front,
        -turnRadius * Math.cos(TAU * ratio),
      ),
  });
}

function traceTailShadow(getTailPoint) {
  const points = Array.from({length: 101}, (_, index) =>
    getTailPoint(index / 100),
  );
  return [
    ...points.map(([x, y]) => [x + 2, y + 1]),
    ...points.map(([x, y]) => [x + 3, y + 10]).reverse(),
  ];
}
