import {
  createDrape,
  createEmbossing,
  createFold,
  createRipple,
  createSeam,
  createShading,
  createStitches,
} from '../engine/details.js';
import {HORN, SATIN, TWILL} from '../engine/materials.js';
import {gaussian} from '../engine/math.js';
import {addPanel} from '../engine/panel.js';
import {completePath} from '../engine/paths.js';
import {
  addButton,
  addNeckLabel,
  drawBothSides,
  loosenOutlines,
} from '../parts.js';

export default function drawBlazer(scene) {
  loosenOutlines(scene, 0.4);
  addPanel(scene, {
    outline: completePath('M300 64 H262 L230 200 L220 516 Q260 520 300 520'),
    material: SATIN,
    base: 0,
    albedo: 0.55,
    details: [
      createSeam('M300 80 V520', {depth: 2}),
      createRipple({size: 22, height: 1.6}),
    ],
  });
  addPanel(scene, {
    outline: completePath('M300 56 Q278 56 264 54 L258 84 Q280 80 300 80'),
    material: TWILL,
    albedo: 0.8,
    lift: 3,
  });
  addNeckLabel(scene, 90);
  drawBothSides((orientPath, sign) => {
    addSleeve(scene, orientPath, sign);
    addFront(scene, orientPath, sign);
  });
  addPanel(scene, {
    outline: 'M356 200 L404 194 L405 207 L357 213 Z',
    material: TWILL,
    bevel: 2,
  });
  drawBothSides((orientPath, sign) => addLapel(scene, orientPath, sign));
  for (const y of [334, 392]) {
    addButtonhole(scene, y);
    addButton(scene, {x: 300, y, radius: 7.5, material: HORN});
  }
}

function addButtonhole(scene, y) {
  addPanel(scene, {
    outline: `M300 ${y - 1.5} h19 v3 h-19 Z`,
    material: TWILL,
    lift: 0.2,
    details: [createShading(`M300 ${y} h18`, 0.6, 0.4)],
  });
}

function addSleeve(scene, orientPath, sign) {
  addPanel(scene, {
    outline: orientPath(
      'M170 104 C150 108 144 136 141 170 C136 230 126 290 126 340 C126 400 132 460 138 508 Q162 516 188 508 C188 450 190 400 192 350 L200 200 Z',
    ),
    material: TWILL,
    base: 0,
    bevel: 40,
    inflation: 0.75,
    details: [
      createRipple({size: 40, height: 1.1}),
      createFold(orientPath('M176 150 Q156 220 150 310'), 7, 4),
      createFold(orientPath('M190 290 Q160 316 130 360'), 5, 3),
      createFold(orientPath('M128 350 Q156 376 190 384'), 5, 2),
    ],
  });
  for (const y of [468, 479, 490]) {
    addButton(scene, {
      x: 300 - (160 - (y - 468) / 9) * sign,
      y,
      radius: 4.2,
      material: HORN,
    });
  }
}

function addFront(scene, orientPath, sign) {
  addPanel(scene, {
    outline: orientPath(
      'M260 72 C234 88 196 96 168 104 C178 140 182 180 182 220 C186 270 196 310 194 350 C190 410 180 470 178 528 Q220 542 256 540 C290 538 300 470 312 400 V326 C280 240 262 150 260 72 Z',
    ),
    material: TWILL,
    base: 14 - sign,
    bevel: 9,
    inflation: 0.5,
    details: [
      createEmbossing(
        (x, y) =>
          22 * gaussian(((x - 300) / 112) ** 2) + 6 * gaussian((y - 200) / 80),
      ),
      createRipple({size: 60, height: 1}),
      createSeam(orientPath('M232 250 Q234 330 228 410'), {
        depth: 0.5,
        puckering: 0.1,
      }),
      createSeam(orientPath('M184 210 C206 270 208 360 196 532'), {
        depth: 0.6,
        puckering: 0.1,
      }),
      createFold(orientPath('M304 336 Q250 330 200 290'), 6, 2),
      createDrape(orientPath('M280 380 Q250 460 236 546'), 12, 3),
    ],
  });
  addPanel(scene, {
    outline: orientPath(
      'M194 408 L258 414 L257 434 Q256 440 250 439 L197 434 Q191 433 192 427 Z',
    ),
    material: TWILL,
    bevel: 2,
    lift: 2,
    details: [createSeam(orientPath('M193 411 L258 417'), {depth: 0.6})],
  });
}

function addLapel(scene, orientPath, sign) {
  const roll = createEmbossing(
    (x, y) =>
      9 * gaussian(((x - 300) / 100) ** 2) + 8 * gaussian((y - 210) / 120),
  );
  addPanel(scene, {
    outline: orientPath(
      'M264 54 C262 80 264 104 269 128 L244 142 L222 132 Q236 88 264 54 Z',
    ),
    material: TWILL,
    base: 32,
    details: [
      roll,
      createStitches(orientPath('M243 138 L226 130 Q238 92 262 62'), {
        pitch: 5,
      }),
    ],
  });
  addPanel(scene, {
    outline: orientPath(
      'M268 124 C276 190 292 260 312 326 C268 280 230 214 216 156 L242 141 Z',
    ),
    material: TWILL,
    base: 34 - sign,
    bevel: 6,
    details: [
      roll,
      createStitches(
        orientPath('M243 144.5 L220 158 C233 212 268 274 304 314'),
        {
          pitch: 5,
        },
      ),
    ],
  });
}
