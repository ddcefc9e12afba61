import {createDrape, createFold, createRipple} from '../engine/details.js';
import {WOOL} from '../engine/materials.js';
import {lerp, noise} from '../engine/math.js';
import {addPanel} from '../engine/panel.js';
import {addTube} from '../engine/surface.js';
import {loosenOutlines} from '../parts.js';

export default function drawScarf(scene) {
  loosenOutlines(scene, 0.7);
  const addPiece = options =>
    addPanel(scene, {material: WOOL, bevel: 22, ...options});
  addPiece({
    outline:
      'M212 84 C226 40 374 40 388 84 L372 126 C340 100 260 100 228 126 Z',
    base: 0,
    albedo: 0.8,
    details: [
      createFold('M210 96 Q300 56 390 96', 6, 6),
      createFold('M220 116 Q300 80 380 116', 5, 4),
    ],
  });
  addFringe(scene, [286, 474], [420, 452], 4);
  addPiece({
    outline: 'M286 240 H340 C380 290 408 380 424 456 Q356 474 282 480 Z',
    base: 2,
    details: [
      createDrape('M324 240 Q366 340 384 476', 13, 12),
      createDrape('M312 250 Q330 350 336 484', 10, 8),
      createRipple(),
    ],
  });
  addFringe(scene, [186, 490], [326, 506], 16);
  addPiece({
    outline:
      'M266 240 H330 C334 320 332 420 330 510 Q256 508 182 494 C196 400 222 300 266 240 Z',
    base: 14,
    details: [
      createDrape('M280 230 Q236 350 218 510', 12, 13),
      createDrape('M300 230 Q284 360 280 520', 14, 15),
      createDrape('M320 240 Q318 330 316 520', 5, 3),
      createFold('M290 230 Q266 300 256 400', 4, -6),
      createRipple(),
    ],
  });
  addPiece({
    outline:
      'M384 72 C412 100 412 150 388 192 C372 220 350 240 326 256 L276 216 C310 190 346 160 358 126 C364 104 368 84 384 72 Z',
    base: 18,
    details: [
      createFold('M392 70 Q400 160 304 246', 7, 8),
      createFold('M378 90 Q366 170 286 226', 4, -5),
    ],
  });
  addPiece({
    outline:
      'M216 72 C188 100 188 150 212 192 C228 220 250 240 274 256 L324 216 C290 190 254 160 242 126 C236 104 232 84 216 72 Z',
    base: 22,
    details: [
      createFold('M206 70 Q200 160 296 246', 7, 8),
      createFold('M222 90 Q234 170 314 226', 4, -5),
    ],
  });
  addPiece({
    outline:
      'M242 216 C276 214 320 198 350 186 C366 204 366 238 354 262 C326 280 286 288 254 284 C240 266 236 236 242 216 Z',
    base: 38,
    bevel: 36,
    details: [
      createFold('M230 244 Q300 240 372 204', 6, 7),
      createFold('M236 272 Q310 266 370 234', 5, 6),
      createFold('M240 256 Q290 256 340 236', 3, -3),
    ],
  });
}

function addFringe(scene, start, end, depth) {
  const tasselCount = 19;
  for (let index = 0; index < tasselCount; index++) {
    const [x, y] = start.map((value, axis) =>
      lerp(value, end[axis], index / (tasselCount - 1)),
    );
    const sway = 9 * noise(index * 0.7, depth) + (x - 290) / 14;
    const length = 52 + 5 * noise(index, 3);
    addTube(scene, {
      material: WOOL,
      steps: [60, 12],
      textureSize: [length, 16],
      getCenter: ratio => [
        x + sway * ratio * ratio,
        y - 4 + length * ratio,
        depth + (index % 2),
      ],
      getRadius: (ratio, angle) => 2.4 + 0.6 * Math.sin(angle * 2 + ratio * 44),
    });
  }
}
