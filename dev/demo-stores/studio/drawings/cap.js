import {TWILL} from '../engine/materials.js';
import {
  createRange,
  fract,
  gaussian,
  lerp,
  noise,
  rotatePoint,
  TAU,
} from '../engine/math.js';
import {addLathe, addSurface} from '../engine/surface.js';

const YAW_DEGREES = 42;
const CENTER_X = 352;
const BAND_Y = 336;
const CROWN_RADIUS = 170;
const CROWN_HEIGHT = 172;
const PANEL_COUNT = 6;
const BRIM_ANGLE = 1.4;
const BRIM_STITCH_ROWS = [0.52, 0.62, 0.72, 0.82];

export default function drawCap(scene) {
  scene.pitch = 17;
  addSurface(scene, {
    material: TWILL,
    steps: [1100, 260],
    textureSize: [1000, 300],
    getPoint: getCrownPoint,
    getAlbedo: getCrownAlbedo,
  });
  for (const drop of [7, 3.5, 0]) {
    addSurface(scene, {
      material: TWILL,
      steps: [400, 220],
      textureSize: [520, 150],
      getPoint: (u, v) => getBrimPoint(u, v, drop),
      getAlbedo: (u, v) =>
        BRIM_STITCH_ROWS.reduce(
          (albedo, row) => albedo - getStitch((v - row) * 130, u * 520),
          drop ? 0.7 : 1,
        ),
    });
  }
  const topY = BAND_Y - CROWN_HEIGHT;
  addLathe(scene, {
    profile: `M0 ${topY - 9} Q15 ${topY - 9} 15 ${topY - 1} V${topY + 3}`,
    x: CENTER_X,
    material: TWILL,
  });

  const toFloor = ([x, , z]) => scene.project([x, BAND_Y + 44, z]).slice(0, 2);
  const ratios = createRange(61).map(index => index / 60);
  scene.floorShadows.push(
    {
      outline: ratios.map(u => toFloor(getCrownPoint(u, 1))),
      blur: 12,
      opacity: 0.36,
    },
    {
      outline: ratios.map(u => toFloor(getBrimPoint(u, 1, 0))),
      blur: 12,
      opacity: 0.3,
    },
  );
}

/** Turns a point of the cap, whose brim points along z, to face front left. */
function turnCap(x, y, z) {
  const [turnedX, turnedZ] = rotatePoint(x, z, YAW_DEGREES);
  return [CENTER_X + turnedX, y, turnedZ];
}

/** The signed distance in pixels, around the crown, to the nearest of `PANEL_COUNT` meridians. */
function getSeamOffset(u, v, phase = 0.5) {
  return (
    ((fract(u * PANEL_COUNT + phase) - 0.5) *
      TAU *
      CROWN_RADIUS *
      Math.sin((v * Math.PI) / 2) ** 0.8) /
    PANEL_COUNT
  );
}

function getCrownPoint(u, v) {
  const angle = (u - 0.5) * TAU;
  const elevation = (v * Math.PI) / 2;
  const seamOffset = getSeamOffset(u, v);
  const pucker = 0.5 * noise(v * 26, u * 16) * gaussian(seamOffset / 16);
  const relief =
    pucker -
    3 * Math.exp(-Math.abs(seamOffset) / 9) +
    1.8 * v * noise(u * 13, v * 2.4);
  const radius = (CROWN_RADIUS + relief) * Math.sin(elevation) ** 0.82;
  const height =
    (CROWN_HEIGHT + relief) * Math.max(Math.cos(elevation), 0) ** 0.9;
  return turnCap(
    radius * Math.sin(angle),
    BAND_Y - height + v ** 4 * getBandDrop(angle),
    radius * Math.cos(angle) * 1.06,
  );
}

function getBandDrop(angle) {
  return 22 * (1 - Math.max(Math.cos(angle), 0) ** 2);
}

function getStitch(offset, along) {
  return 0.42 * gaussian(offset / 0.8) * (0.6 + 0.4 * Math.sin(along * 1.4));
}

function getCrownAlbedo(u, v) {
  const seamOffset = Math.abs(getSeamOffset(u, v));
  const eyeletDistance = Math.hypot(getSeamOffset(u, v, 0), (v - 0.44) * 270);
  const eyelet =
    0.25 * gaussian((eyeletDistance - 4.6) / 1.4) -
    0.85 * gaussian((eyeletDistance / 2.8) ** 2) -
    0.25 * gaussian(eyeletDistance - 7);
  return (
    1 +
    eyelet -
    0.4 * gaussian(seamOffset / 0.9) -
    getStitch(seamOffset - 5, v * 300)
  );
}

function getBrimPoint(u, v, drop) {
  const side = u * 2 - 1;
  const angle = side * BRIM_ANGLE;
  const reach = 168 * Math.max(1 - Math.abs(side) ** 2.4, 0) ** 0.62 * v;
  const x = (CROWN_RADIUS - 3) * Math.sin(angle) * lerp(1, 0.96, v);
  const z = (CROWN_RADIUS - 3) * Math.cos(angle) * 1.06 + reach;
  const curl = reach * (0.1 + 0.36 * (x / CROWN_RADIUS) ** 2);
  return turnCap(
    x,
    BAND_Y - 3 + getBandDrop(angle) + curl + drop + 3 * v ** 30,
    z,
  );
}
