import {FINE_RIB, TERRY} from '../engine/materials.js';
import {clamp, lerp, noise, rotatePoint, smoothstep} from '../engine/math.js';
import {createCurve, toPoints} from '../engine/paths.js';
import {addSurface} from '../engine/surface.js';

const YAW_DEGREES = -30;
const THICKNESS = 72;
// From the bottom of the stack to the top.
const TOWELS = [
  {halfWidth: 178, halfDepth: 136, y: 392, yaw: 0},
  {halfWidth: 174, halfDepth: 132, y: 323, yaw: 2},
  {halfWidth: 168, halfDepth: 128, y: 254, yaw: -1.5},
];

export default function drawTowels(scene) {
  scene.pitch = 22;
  for (const towel of TOWELS) {
    addTowel(scene, towel);
  }
  const {halfWidth, halfDepth, y} = TOWELS[0];
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ];
  scene.addFloorShadow(
    corners.map(([x, z]) =>
      scene
        .project(
          turnPoint(
            x * (halfWidth - 8),
            y + THICKNESS / 2,
            z * (halfDepth - 20),
            0,
          ),
        )
        .slice(0, 2),
    ),
  );
}

function turnPoint(x, y, z, yaw) {
  const [turnedX, turnedZ] = rotatePoint(x, z, YAW_DEGREES + yaw);
  return [300 + turnedX, y, turnedZ];
}

/** A thick slab that is folded once toward the camera, so that its side shows the fold. */
function addTowel(scene, {halfWidth, halfDepth, y, yaw}) {
  const radius = THICKNESS / 4;
  const foldZ = halfDepth - 2 * radius;
  const spine = toPoints(
    `M${-halfDepth} ${-radius} H${foldZ} a${radius} ${radius} 0 0 1 0 ${2 * radius} H${-halfDepth}`,
  );
  const getSpinePoint = createCurve(spine);
  const flatWidth = halfWidth - radius;
  const getSectionPoint = createCurve(
    `M0 ${-radius} H${flatWidth} a${radius} ${radius} 0 0 1 0 ${2 * radius} H${-flatWidth} a${radius} ${radius} 0 0 1 0 ${-2 * radius} Z`,
  );
  const isBorder = v => Math.abs(getSectionPoint(v)[0] - halfWidth * 0.56) < 15;

  addSurface(scene, {
    material: (u, v) => (isBorder(v) ? FINE_RIB : TERRY),
    steps: [520, 640],
    textureSize: [spine.length, 4 * halfWidth],
    getPoint: (u, v) => {
      const [spineZ, spineY] = getSpinePoint(u);
      const [x, sectionOffset] = getSectionPoint(v);
      const foldAngle = Math.atan2(spineY, Math.max(spineZ - foldZ, 0));
      const endRounding = Math.sqrt(
        1 - (1 - clamp((spineZ + halfDepth) / radius)) ** 2,
      );
      const borderDip =
        0.14 * smoothstep(18, 13, Math.abs(x - halfWidth * 0.56));
      const plumpness = lerp(1.14, 0.98, (x / halfWidth) ** 4) - borderDip;
      const offset = sectionOffset * endRounding * plumpness;
      const z = spineZ + offset * Math.cos(foldAngle);
      const sag =
        2.4 * noise(x / 130 + y, z / 130) + 0.7 * noise(x / 40, z / 50 + y);
      return turnPoint(
        x + 2.5 * noise(u * 5, y),
        y + spineY + offset * Math.sin(foldAngle) + sag,
        z,
        yaw,
      );
    },
  });
}
