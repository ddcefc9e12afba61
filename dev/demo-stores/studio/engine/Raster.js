import {clamp} from './math.js';
import {IMAGE_SIZE} from '../../images/layers.js';

export const SUPERSAMPLING = 3;
export const RASTER_SIZE = IMAGE_SIZE * SUPERSAMPLING;

/** A rectangle of the supersampled image. Its buffers are row-major; its methods take image pixels. */
export class Raster {
  constructor(left = 0, top = 0, width = RASTER_SIZE, height = RASTER_SIZE) {
    Object.assign(this, {left, top, width, height});
  }

  static enclose(points, margin = 6) {
    const [[left, right], [top, bottom]] = [0, 1].map(axis => {
      const values = points.map(point => point[axis]);
      return [Math.min(...values) - margin, Math.max(...values) + margin].map(
        value => clamp(Math.round(value * SUPERSAMPLING), 0, RASTER_SIZE),
      );
    });
    return new Raster(left, top, right - left, bottom - top);
  }

  createBuffer(value = 0) {
    return new Float32Array(this.width * this.height).fill(value);
  }

  /** Calls `visit(index, x, y, imageIndex)` for every sample. */
  forEach(visit) {
    for (let row = 0; row < this.height; row++) {
      const y = (row + this.top + 0.5) / SUPERSAMPLING;
      for (let column = 0; column < this.width; column++) {
        const x = (column + this.left + 0.5) / SUPERSAMPLING;
        const imageIndex = (row + this.top) * RASTER_SIZE + column + this.left;
        visit(row * this.width + column, x, y, imageIndex);
      }
    }
  }

  toLocal([x, y]) {
    return [
      x * SUPERSAMPLING - this.left - 0.5,
      y * SUPERSAMPLING - this.top - 0.5,
    ];
  }

  /** Returns a buffer that is 1 inside the polygon `points` (even-odd rule) and 0 outside. */
  createMask(points) {
    const mask = this.createBuffer();
    const vertices = points.map(point => this.toLocal(point));
    for (let row = 0; row < this.height; row++) {
      const crossings = [];
      vertices.forEach(([x, y], index) => {
        const [previousX, previousY] = vertices.at(index - 1);
        if (y <= row !== previousY <= row) {
          const crossing = x + ((row - y) / (previousY - y)) * (previousX - x);
          crossings.push(clamp(Math.ceil(crossing), 0, this.width));
        }
      });
      crossings.sort((first, second) => first - second);
      const rowStart = row * this.width;
      for (let index = 0; index < crossings.length; index += 2) {
        mask.fill(
          1,
          rowStart + crossings[index],
          rowStart + crossings[index + 1],
        );
      }
    }
    return mask;
  }

  /**
   * Calls `visit(index, distance, arcLength, ratio)` for the samples within `radius` of a polyline.
   * `distance` is positive to the right of the direction of travel; `ratio` runs from 0 to 1.
   */
  forEachNear(points, radius, visit) {
    const distances = this.createBuffer(radius);
    const arcLengths = this.createBuffer(-1);
    const reach = radius * SUPERSAMPLING;
    const vertices = points
      .filter((_, index) => index % 2 === 0 || index === points.length - 1)
      .map(point => this.toLocal(point));
    let totalLength = 0;
    vertices.slice(1).forEach(([endX, endY], segmentIndex) => {
      const [startX, startY] = vertices[segmentIndex];
      const length = Math.hypot(endX - startX, endY - startY) || 1e-6;
      const [unitX, unitY] = [
        (endX - startX) / length,
        (endY - startY) / length,
      ];
      const lastRow = Math.min(Math.max(startY, endY) + reach, this.height - 1);
      const lastColumn = Math.min(
        Math.max(startX, endX) + reach,
        this.width - 1,
      );
      const firstRow = Math.max(Math.ceil(Math.min(startY, endY) - reach), 0);
      const firstColumn = Math.max(
        Math.ceil(Math.min(startX, endX) - reach),
        0,
      );
      for (let row = firstRow; row <= lastRow; row++) {
        for (let column = firstColumn; column <= lastColumn; column++) {
          const along = (column - startX) * unitX + (row - startY) * unitY;
          const across = (row - startY) * unitX - (column - startX) * unitY;
          const overshoot = along - clamp(along, 0, length);
          const distance =
            Math.sqrt(across ** 2 + overshoot ** 2) / SUPERSAMPLING;
          const index = row * this.width + column;
          if (distance < Math.abs(distances[index])) {
            distances[index] = across < 0 ? -distance : distance;
            arcLengths[index] = totalLength + along - overshoot;
          }
        }
      }
      totalLength += length;
    });
    arcLengths.forEach((arcLength, index) => {
      if (arcLength >= 0) {
        const ratio = Math.min(arcLength / totalLength, 1);
        visit(index, distances[index], arcLength / SUPERSAMPLING, ratio);
      }
    });
  }

  /** Approximates a Gaussian blur of standard deviation `sigma` with three box filters. */
  blur(buffer, sigma) {
    const radius = Math.round(sigma * SUPERSAMPLING);
    let result = buffer;
    for (let pass = 0; pass < 3; pass++) {
      result = blurAndTranspose(result, this.width, this.height, radius);
      result = blurAndTranspose(result, this.height, this.width, radius);
    }
    return result;
  }

  /** Blurs `buffer` using only the samples where `mask` is 1. */
  blurWithin(buffer, mask, sigma) {
    const weights = this.blur(mask, sigma);
    const masked = buffer.map((value, index) => (mask[index] ? value : 0));
    return this.blur(masked, sigma).map((value, index) =>
      weights[index] > 1e-6 ? value / weights[index] : 0,
    );
  }
}

function blurAndTranspose(source, width, height, radius) {
  const target = new Float32Array(source.length);
  for (let row = 0; row < height; row++) {
    const rowStart = row * width;
    let sum = 0;
    for (let column = -radius; column < width; column++) {
      if (column + radius < width) {
        sum += source[rowStart + column + radius];
      }
      if (column > radius) {
        sum -= source[rowStart + column - radius - 1];
      }
      if (column >= 0) {
        target[column * height + row] = sum / (2 * radius + 1);
      }
    }
  }
  return target;
}
