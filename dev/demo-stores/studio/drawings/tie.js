import {createDrape, createFold, createRipple} from '../engine/details.js';
import {SILK_TWILL} from '../engine/materials.js';
import {rotatePoint} from '../engine/math.js';
import {addPanel} from '../engine/panel.js';

export default function drawTie(scene) {
  scene.warp = ([x, y]) => {
    const [offsetX, offsetY] = rotatePoint(x - 300, y - 300, -14);
    return [292 + offsetX, 300 + offsetY];
  };
  const addPiece = options =>
    addPanel(scene, {material: SILK_TWILL, bevel: 12, ...options});
  addPiece({
    outline: 'M232 58 C236 26 364 26 368 58 L360 72 C340 48 260 48 240 72 Z',
    base: 0,
    albedo: 0.65,
  });
  addPiece({
    outline: 'M232 56 C240 78 266 98 290 108 L282 130 C254 116 230 94 230 70 Z',
    base: 4,
    grain: 60,
  });
  addPiece({
    outline: 'M368 56 C360 78 334 98 310 108 L318 130 C346 116 370 94 370 70 Z',
    base: 4,
    grain: -60,
  });
  addPiece({
    outline:
      'M292 160 H310 C290 260 262 370 244 456 L214 474 L198 444 C226 350 264 250 292 160 Z',
    base: 0,
    albedo: 0.85,
    grain: 16,
  });
  addPiece({
    outline:
      'M287 160 H313 C326 176 333 206 336 250 C342 330 349 420 353 508 L302 564 L250 508 C254 420 260 330 265 250 C268 206 275 176 287 160 Z',
    base: 10,
    bevel: 26,
    inflation: 0.55,
    details: [
      createDrape('M302 270 Q301 210 300 156', 5, -12),
      createFold('M286 150 Q280 200 280 290', 8, 4),
      createFold('M314 150 Q322 200 322 280', 8, 4),
      createRipple({size: 70, height: 1.4, angle: 10}),
    ],
  });
  addPiece({
    outline:
      'M268 104 Q300 112 332 102 Q337 104 335 112 C330 134 322 154 315 168 Q300 174 286 168 C278 154 269 134 265 112 Q264 106 268 104 Z',
    base: 20,
    bevel: 40,
    inflation: 0.9,
    grain: 90,
    details: [createFold('M262 116 Q300 140 324 160', 4, 1)],
  });
}
