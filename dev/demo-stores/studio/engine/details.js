import {
  clamp,
  createRange,
  fract,
  gaussian,
  lerp,
  noise,
  rotatePoint,
  smoothstep,
} from './math.js';
import {mirrorPath} from './paths.js';

// Each function returns a detail: a function that changes the buffers of a panel. Lengths are in pixels.

function traceStroke(path, radius, visit) {
  return panel =>
    panel.raster.forEachNear(panel.scene.tracePath(path), radius, (...sample) =>
      visit(panel, ...sample),
    );
}

/** Applies `createDetail` to `path` and to its mirror image. */
export function createMirroredPair(createDetail, path, ...options) {
  return [path, mirrorPath(path)].map(side => createDetail(side, ...options));
}

/** A ridge (or, with a negative `height`, a valley) that fades at both ends. `skew` steepens one side. */
export function createFold(path, width, height, skew = 0.45) {
  return traceStroke(path, width * 4.5, (panel, index, distance, _, ratio) => {
    const envelope = Math.sin(Math.PI * ratio) ** 2;
    const sideWidth = width * (1 + skew * Math.tanh((2 * distance) / width));
    panel.relief[index] +=
      height *
      envelope *
      gaussian(distance / (sideWidth * lerp(0.6, 1, envelope)));
  });
}

/** A fold that starts as a point and grows toward its end, as cloth does when it hangs. */
export function createDrape(path, width, height, skew = 0.35) {
  return traceStroke(path, width * 4.5, (panel, index, distance, _, ratio) => {
    const localWidth = width * lerp(0.3, 1, ratio);
    const sideWidth =
      localWidth * (1 + skew * Math.tanh((2 * distance) / localWidth));
    panel.relief[index] +=
      height *
      smoothstep(0, 0.2, ratio) *
      lerp(0.25, 1, ratio) *
      gaussian(distance / sideWidth);
  });
}

/** Scatters `count` small folds over `area` ([x, y, radiusX, radiusY]), at about `angle` degrees. */
export function createWrinkles({
  area,
  angle,
  count,
  length,
  width = 4,
  height = 2,
  spread = 18,
}) {
  const [centerX, centerY, radiusX, radiusY] = area;
  return panel => {
    const jitter = range => (panel.scene.random() * 2 - 1) * range;
    for (let foldIndex = 0; foldIndex < count; foldIndex++) {
      const [x, y] = [centerX + jitter(radiusX), centerY + jitter(radiusY)];
      const direction = angle + jitter(spread);
      const size = 1 + jitter(0.45);
      const bend = jitter(0.3);
      const points = createRange(41).map(index => {
        const along = index / 40 - 0.5;
        const offset = rotatePoint(along, bend * along * along, direction);
        return [x + offset[0] * length * size, y + offset[1] * length * size];
      });
      const sign = jitter(1) > -0.4 ? 1 : -1;
      createFold(
        points,
        width * size,
        height * size * sign,
        jitter(0.8),
      )(panel);
    }
  };
}

/** The uneven lie of cloth: noise stretched along `angle` degrees. */
export function createRipple({
  angle = 90,
  size = 40,
  height = 1.5,
  stretch = 3,
} = {}) {
  return ({raster, relief, scene}) => {
    const seed = scene.random() * 100;
    raster.forEach((index, x, y) => {
      const [along, across] = rotatePoint(x / size, y / size, -angle);
      const u = along / stretch + seed;
      const v = across + 0.3 * noise(along * 0.5, across * 0.5 + seed);
      relief[index] += height * (noise(u, v) + 0.2 * noise(u * 2.9, v * 2.3));
    });
  };
}

/** A groove where two pieces meet, with the puckers that sewing leaves beside it. */
export function createSeam(
  path,
  {depth = 1, puckering = 0.35, width = 1} = {},
) {
  return traceStroke(
    path,
    20 * width,
    (panel, index, distance, arcLength, ratio) => {
      const side = Math.sign(distance) * 7;
      const pucker = noise(
        arcLength / (8 * width),
        side + distance / (30 * width),
      );
      const offset = Math.abs(distance) / width;
      const isBeside = ratio > 0 && ratio < 1;
      panel.relief[index] -= depth * Math.exp(-offset / 2.2);
      panel.bump[index] += isBeside
        ? puckering * pucker * gaussian(offset / 7) * Math.min(offset, 1)
        : 0;
      panel.albedo[index] *= 1 - 0.3 * gaussian(distance / 0.7);
    },
  );
}

/** Topstitching, in the panel's own color unless `thread` is a material. */
export function createStitches(path, {pitch = 3.4, thread, width = 0.55} = {}) {
  return traceStroke(path, 8, (panel, index, distance, arcLength) => {
    const dash = Math.sin(Math.PI * fract(arcLength / pitch));
    const strand = gaussian(distance / width);
    const pucker =
      noise(arcLength / 5, distance / 12) * gaussian(distance / 3.5);
    panel.bump[index] +=
      0.55 * strand * dash - 0.5 * gaussian(distance / 1.5) + 0.14 * pucker;
    panel.albedo[index] *= 1 + strand * (dash * 0.55 - 0.42);
    if (thread && strand * dash > 0.35) {
      panel.materials[index] = thread;
    }
  });
}

/** Draws a line of `material`. */
export function createStroke(path, width, material) {
  return traceStroke(path, width / 2, (panel, index) => {
    panel.materials[index] = material;
  });
}

/** Multiplies the albedo by `factor` along a soft line. */
export function createShading(path, width, factor) {
  return traceStroke(path, width * 3, (panel, index, distance) => {
    panel.albedo[index] *= lerp(1, factor, gaussian(distance / width));
  });
}

/** Covers the inside of `outline` with `material`, raised by `height`. */
export function createInlay(outline, material, height = 0) {
  return ({raster, scene, materials, relief}) => {
    const mask = raster.createMask(scene.tracePath(outline));
    const softMask = raster.blur(mask, 0.7);
    mask.forEach((isInside, index) => {
      relief[index] += height * clamp(softMask[index]);
      if (isInside) {
        materials[index] = material;
      }
    });
  };
}

/** Adds `getHeight(x, y)` to the relief. */
export function createEmbossing(getHeight) {
  return ({raster, relief}) =>
    raster.forEach((index, x, y) => {
      relief[index] += getHeight(x, y);
    });
}
