import seedrandom from 'seedrandom';

import {rotatePoint, toRadians} from './math.js';
import {toPoints} from './paths.js';
import {Raster, RASTER_SIZE} from './Raster.js';
import {IMAGE_SIZE} from '../../images/layers.js';

export const CENTER = IMAGE_SIZE / 2;

/** The geometry buffer that a drawing fills. x is right, y is down and z points at the camera. */
export class Scene {
  raster = new Raster();
  depth = this.raster.createBuffer(-Infinity);
  normalX = this.raster.createBuffer();
  normalY = this.raster.createBuffer();
  normalZ = this.raster.createBuffer(1);
  /** Fine relief, such as weave, that tilts normals but casts no shadow. */
  bump = this.raster.createBuffer();
  /** Multiplies the material's color. */
  albedo = this.raster.createBuffer(1);
  materials = new Array(RASTER_SIZE ** 2).fill(null);
  partIds = new Uint16Array(RASTER_SIZE ** 2);
  partCount = 0;
  random = seedrandom('scene');

  /** Degrees by which the camera looks down on surfaces. */
  pitch = 0;
  /** Maps each point of a panel's paths, to pose the panel or to break its symmetry. */
  warp = point => point;
  /** `{outline, blur, opacity}` for an item that stands. With none, the item lies on the backdrop. */
  floorShadows = [];

  tracePath(path) {
    return toPoints(path).map(this.warp);
  }

  project([x, y, z]) {
    const [depth, offsetY] = rotatePoint(z, y - CENTER, this.pitch);
    return [x, CENTER + offsetY, depth];
  }

  /** Adds the contact shadow and the wider penumbra of an item whose footprint is `outline`. */
  addFloorShadow(outline) {
    const points = this.tracePath(outline);
    const shiftPoints = (offsetX, offsetY) =>
      points.map(([x, y]) => [x + offsetX, y + offsetY]);
    this.floorShadows.push(
      {outline: shiftPoints(0, 1), blur: 1.5, opacity: 0.55},
      {outline: shiftPoints(5, 2), blur: 6, opacity: 0.3},
      {outline: shiftPoints(28, -3), blur: 16, opacity: 0.2},
    );
  }

  /** Returns the center and radii, in the image, of a horizontal circle at height `y`. */
  projectCircle(x, y, radius) {
    const [centerX, centerY] = this.project([x, y, 0]);
    const radiusY = radius * Math.sin(toRadians(this.pitch));
    return [centerX, centerY, radius, radiusY];
  }
}
