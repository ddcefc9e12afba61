import {
  addScaled,
  createRange,
  cross,
  normalizeVector,
  subtract,
  TAU,
} from './math.js';
import {createCurve, toPoints} from './paths.js';
import {RASTER_SIZE} from './Raster.js';
import {CENTER} from './Scene.js';

/**
 * Rasterizes the parametric surface `getPoint(u, v)`, for u and v in [0, 1], with a depth test.
 * `textureSize` is the extent of u and v in texture pixels. `material` may be a function of (u, v).
 */
export function addSurface(scene, options) {
  const [uCount, vCount] = options.steps;
  const positions = createRange(uCount + 1).map(uIndex =>
    createRange(vCount + 1).map(vIndex =>
      scene.project(options.getPoint(uIndex / uCount, vIndex / vCount)),
    ),
  );
  const vertices = positions.map((line, uIndex) =>
    line.map((position, vIndex) => {
      const uTangent = subtract(
        (positions[uIndex + 1] ?? line)[vIndex],
        (positions[uIndex - 1] ?? line)[vIndex],
      );
      const vTangent = subtract(
        line[vIndex + 1] ?? position,
        line[vIndex - 1] ?? position,
      );
      const normal = normalizeVector(cross(uTangent, vTangent));
      const [x, y] = scene.raster.toLocal(position);
      return [x, y, position[2], ...normal, uIndex / uCount, vIndex / vCount];
    }),
  );

  const surface = {
    textureSize: [600, 600],
    ...options,
    partId: ++scene.partCount,
  };
  for (let uIndex = 0; uIndex < uCount; uIndex++) {
    const [line, nextLine] = [vertices[uIndex], vertices[uIndex + 1]];
    for (let vIndex = 0; vIndex < vCount; vIndex++) {
      fillTriangle(
        scene,
        surface,
        line[vIndex],
        nextLine[vIndex],
        line[vIndex + 1],
      );
      fillTriangle(
        scene,
        surface,
        nextLine[vIndex],
        nextLine[vIndex + 1],
        line[vIndex + 1],
      );
    }
  }
}

/**
 * Revolves `profile`, a path of (radius, y), about the vertical line through `x`.
 * `getRadius(radius, angle, y)` makes the section other than round; angle 0 faces the camera.
 */
export function addLathe(
  scene,
  {profile, x = CENTER, z = 0, getRadius = radius => radius, ...options},
) {
  const points = toPoints(profile);
  const getProfilePoint = createCurve(points);
  const maxRadius = Math.max(...points.map(([radius]) => radius));
  addSurface(scene, {
    steps: [480, points.length],
    textureSize: [TAU * maxRadius, points.length],
    getPoint: (u, v) => {
      const [profileRadius, y] = getProfilePoint(v);
      const angle = (u - 0.5) * TAU;
      const radius = getRadius(profileRadius, angle, y);
      return [x + radius * Math.sin(angle), y, z + radius * Math.cos(angle)];
    },
    ...options,
  });
}

/** Sweeps a section of `getRadius(ratio, angle)` along the 3D curve `getCenter(ratio)`. */
export function addTube(
  scene,
  {getCenter, getRadius, up = [0, 0, 1], ...options},
) {
  addSurface(scene, {
    steps: [200, 24],
    getPoint: (u, v) => {
      const tangent = subtract(getCenter(u + 0.002), getCenter(u - 0.002));
      const side = normalizeVector(cross(tangent, up));
      const front = normalizeVector(cross(side, tangent));
      const angle = v * TAU;
      const radius = getRadius(u, angle);
      const offset = addScaled(
        side.map(value => value * Math.sin(angle)),
        front,
        -Math.cos(angle),
      );
      return addScaled(getCenter(u), offset, radius);
    },
    ...options,
  });
}

/** A vertex is [x, y, depth, normalX, normalY, normalZ, u, v], with x and y in samples. */
function fillTriangle(scene, surface, a, b, c) {
  const area = (b[0] - a[0]) * (c[1] - a[1]) - (c[0] - a[0]) * (b[1] - a[1]);
  const firstColumn = Math.max(Math.ceil(Math.min(a[0], b[0], c[0])), 0);
  const lastColumn = Math.min(Math.max(a[0], b[0], c[0]), RASTER_SIZE - 1);
  const firstRow = Math.max(Math.ceil(Math.min(a[1], b[1], c[1])), 0);
  const lastRow = Math.min(Math.max(a[1], b[1], c[1]), RASTER_SIZE - 1);
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const bWeight =
        ((column - a[0]) * (c[1] - a[1]) - (c[0] - a[0]) * (row - a[1])) / area;
      const cWeight =
        ((b[0] - a[0]) * (row - a[1]) - (column - a[0]) * (b[1] - a[1])) / area;
      if (bWeight >= 0 && cWeight >= 0 && bWeight + cWeight <= 1) {
        const sample = a.map(
          (value, field) =>
            value + (b[field] - value) * bWeight + (c[field] - value) * cWeight,
        );
        writeSample(
          scene,
          surface,
          row * RASTER_SIZE + column,
          sample,
          Math.sign(area),
        );
      }
    }
  }
}

function writeSample(scene, surface, index, sample, facing) {
  const [, , depth, normalX, normalY, normalZ, u, v] = sample;
  if (depth <= scene.depth[index]) {
    return;
  }
  const material =
    typeof surface.material === 'function'
      ? surface.material(u, v)
      : surface.material;
  const texel =
    material.texture?.(
      u * surface.textureSize[0],
      v * surface.textureSize[1],
    ) ?? 0;
  const scale = facing / (Math.hypot(normalX, normalY, normalZ) || 1);
  scene.depth[index] = depth;
  scene.normalX[index] = normalX * scale;
  scene.normalY[index] = normalY * scale;
  scene.normalZ[index] = normalZ * scale;
  scene.bump[index] = texel * material.bumpHeight;
  scene.albedo[index] =
    (surface.getAlbedo?.(u, v) ?? 1) * (1 + texel * material.mottling);
  scene.materials[index] = material;
  scene.partIds[index] = surface.partId;
}
