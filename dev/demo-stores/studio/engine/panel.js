import {inflateMask} from './inflation.js';
import {rotatePoint} from './math.js';
import {Raster, SUPERSAMPLING} from './Raster.js';

/**
 * Paints a piece of cloth or leather over the scene as a height field.
 * - `base`: its depth. Without one, it drapes over what is there, `lift` above it
 * - `inflation`, `bevel`: how round it is (1 is a cylinder), and how far from the edge it flattens
 * - `grain`: the angle of its texture in degrees
 * - `details`: functions from `details.js`
 */
export function addPanel(scene, options) {
  const {outline, material, details = []} = options;
  const {lift = 1.5, inflation = 0.6, bevel = 4} = options;
  const points = scene.tracePath(outline);
  const raster = Raster.enclose(points);
  const mask = raster.createMask(points);
  const panel = {
    scene,
    raster,
    relief: raster.createBuffer(),
    bump: raster.createBuffer(),
    albedo: raster.createBuffer(options.albedo ?? 1),
    materials: new Array(mask.length).fill(material),
  };
  details.flat(Infinity).forEach(applyDetail => applyDetail(panel));

  const baseDepth =
    options.base === undefined
      ? sampleDepth(scene, raster, options.stiffness ?? 3)
      : raster.createBuffer(options.base);
  const depth = inflateMask(raster, mask, bevel).map(
    (height, index) =>
      baseDepth[index] + lift + height * inflation + panel.relief[index],
  );
  writePanel(panel, {mask, depth, grain: options.grain ?? 0});
}

function sampleDepth(scene, raster, stiffness) {
  const depth = raster.createBuffer();
  raster.forEach((index, x, y, imageIndex) => {
    depth[index] = Math.max(scene.depth[imageIndex], 0);
  });
  return raster.blurWithin(depth, raster.createBuffer(1), stiffness);
}

function writePanel(panel, {mask, depth, grain}) {
  const {scene, raster} = panel;
  const partId = ++scene.partCount;
  const getSlope = (index, stride) =>
    ((depth[index + stride] - depth[index - stride]) * SUPERSAMPLING) / 2 || 0;

  raster.forEach((index, x, y, imageIndex) => {
    if (!mask[index]) {
      return;
    }
    const material = panel.materials[index];
    // Shifting the texture by the relief makes ribs and weave bend over folds.
    const shift = panel.relief[index] * 0.5;
    const texel =
      material.texture?.(...rotatePoint(x - shift, y - shift, -grain)) ?? 0;
    const slopeX = getSlope(index, 1);
    const slopeY = getSlope(index, raster.width);
    const length = Math.hypot(slopeX, slopeY, 1);
    scene.depth[imageIndex] = depth[index];
    scene.normalX[imageIndex] = -slopeX / length;
    scene.normalY[imageIndex] = -slopeY / length;
    scene.normalZ[imageIndex] = 1 / length;
    scene.bump[imageIndex] = panel.bump[index] + texel * material.bumpHeight;
    scene.albedo[imageIndex] =
      panel.albedo[index] * (1 + texel * material.mottling);
    scene.materials[imageIndex] = material;
    scene.partIds[imageIndex] = partId;
  });
}
