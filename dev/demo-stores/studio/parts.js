import {
  createEmbossing,
  createShading,
  createStroke,
} from './engine/details.js';
import {INK, WHITE_COTTON, WOOL} from './engine/materials.js';
import {gaussian, lerp, noise, TAU} from './engine/math.js';
import {addPanel} from './engine/panel.js';
import {createEllipse, mirrorPath, toPoints} from './engine/paths.js';
import {addSurface, addTube} from './engine/surface.js';

/** Bends every path a little, since no garment lies perfectly symmetric. */
export function loosenOutlines(scene, amount = 1) {
  scene.warp = ([x, y]) => [
    x +
      amount *
        (2.4 * noise(x / 260, y / 170) + 0.8 * noise(x / 70 + 9, y / 36)),
    y +
      amount *
        (2.4 * noise(x / 200 + 20, y / 260) + 0.6 * noise(x / 44, y / 70 + 5)),
  ];
}

/** Calls `drawSide(orientPath, sign)` for the left side (sign 1), then with `orientPath` mirroring paths (sign -1). */
export function drawBothSides(drawSide) {
  drawSide(toPoints, 1);
  drawSide(mirrorPath, -1);
}

export function addButton(scene, {x, y, radius, material}) {
  const [centerX, centerY] = scene.warp([x, y]);
  const holeOffset = radius * 0.24;
  addPanel(scene, {
    outline: createEllipse(x, y, radius),
    material,
    bevel: 1.2,
    inflation: 1,
    details: [
      createEmbossing(
        (sampleX, sampleY) =>
          -0.2 *
          radius *
          gaussian(
            (Math.hypot(sampleX - centerX, sampleY - centerY) /
              (radius * 0.62)) **
              2,
          ),
      ),
      [-holeOffset, holeOffset].map(offset =>
        createShading(
          `M${x - holeOffset} ${y + offset} h${2 * holeOffset}`,
          radius * 0.13,
          0.3,
        ),
      ),
    ],
  });
}

/** A woven label inside the back of the neck. */
export function addNeckLabel(scene, y) {
  addPanel(scene, {
    outline: `M288 ${y} h24 v11 h-24 Z`,
    material: WHITE_COTTON,
    lift: 0.4,
    bevel: 1,
    details: [createStroke(`M294 ${y + 5.5} h12`, 1, INK)],
  });
}

/** Cloth that fills the whole image, as fabric shops photograph it. */
export function addSwatch(scene, {material, getHeight}) {
  addSurface(scene, {
    material,
    steps: [620, 620],
    getPoint: (u, v) => {
      const [x, y] = [u * 620 - 10, v * 620 - 10];
      return [x, y, getHeight(x, y)];
    },
  });
}

/** A strand of three twisted plies along `getCenter(ratio)`, about `length` long. */
export function addYarn(scene, {radius, length, ...options}) {
  const phase = scene.random() * TAU;
  const twistCount = Math.round(length / (radius * 3.4)) / 3;
  addTube(scene, {
    material: WOOL,
    steps: [Math.ceil(length / 1.6), 18],
    textureSize: [length / 2.5, TAU * radius],
    getRadius: (ratio, angle) =>
      radius *
      (0.8 +
        0.3 *
          Math.abs(Math.sin(1.5 * (angle + TAU * twistCount * ratio) + phase))),
    ...options,
  });
}

/** A full skirt, seen a little from above. `waist` and `hem` are [radius, y]. */
export function addGatheredSkirt(scene, {material, waist, hem}) {
  addSurface(scene, {
    material,
    steps: [900, 160],
    textureSize: [700, 360],
    getPoint: (u, v) => {
      const turn = (u - 0.5) * TAU;
      const phase = turn * 15 + 1.7 * noise(turn * 1.5, v * 0.5 + 3);
      const wave = Math.sin(phase) + 0.1 * Math.cos(2 * phase);
      const gathers =
        2.2 * noise(turn * 9, v * 1.2) * Math.min(v * 14, 1) * (1 - v) ** 2;
      const foldDepth = 15 * v ** 0.95 * (1 + 0.35 * noise(turn * 2, 8));
      const radius =
        lerp(waist[0], hem[0], v ** 0.8) + wave * foldDepth + gathers;
      const angle =
        turn - 0.055 * v * Math.cos(phase) + 0.02 * v * Math.sin(2 * phase);
      const z = radius * Math.cos(angle) * 0.72;
      return [
        300 + radius * Math.sin(angle) + 5 * v * v,
        lerp(waist[1], hem[1], v) + z * lerp(0.12, 0.32, v),
        z,
      ];
    },
    getAlbedo: (u, v) => 1 - 0.2 * gaussian((v - 0.978) / 0.002),
  });
}
