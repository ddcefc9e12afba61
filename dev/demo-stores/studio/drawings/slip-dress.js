import {
  createDrape,
  createEmbossing,
  createFold,
  createMirroredPair,
  createRipple,
  createSeam,
  createStitches,
} from '../engine/details.js';
import {BRASS, SATIN} from '../engine/materials.js';
import {gaussian} from '../engine/math.js';
import {addPanel} from '../engine/panel.js';
import {completePath} from '../engine/paths.js';
import {drawBothSides, loosenOutlines} from '../parts.js';

export default function drawSlipDress(scene) {
  loosenOutlines(scene, 0.6);
  drawBothSides(orientPath => {
    addPanel(scene, {
      outline: orientPath('M260 34 L263 34 L274 130 L271 130 Z'),
      material: SATIN,
      base: 0,
      albedo: 0.7,
    });
    addPanel(scene, {
      outline: orientPath('M263.5 84 h6.5 v3 h-6.5 Z'),
      material: BRASS,
    });
    addPanel(scene, {
      outline: orientPath('M259 34 Q261 31 263 34 L262 104 L258.5 104 Z'),
      material: SATIN,
      base: 6,
    });
  });
  addPanel(scene, {
    outline: completePath('M300 128 Q272 128 252 122 L250 160 H300'),
    material: SATIN,
    base: 0,
    albedo: 0.6,
  });
  addPanel(scene, {
    outline: 'M214 500 L204 552 Q300 562 398 550 L386 500 Z',
    material: SATIN,
    base: -4,
    albedo: 0.5,
  });
  addPanel(scene, {
    outline:
      'M300 144 Q276 130 260 97 Q252 120 238 134 C236 166 250 196 250 224 C250 256 230 280 228 326 C226 400 212 480 194 550 Q206 562 224 556 Q238 552 248 562 Q266 572 282 562 Q294 556 306 564 Q326 572 342 560 Q354 552 368 558 Q392 562 408 548 C388 480 374 400 372 326 C370 280 350 256 350 224 C350 196 364 166 362 134 Q348 120 340 97 Q324 130 300 144 Z',
    material: SATIN,
    base: 4,
    bevel: 60,
    inflation: 0.55,
    details: [
      createEmbossing(
        (x, y) =>
          9 *
          gaussian((Math.abs(x - 300) - 30) / 22) *
          gaussian((y - 146) / 24),
      ),
      createRipple({size: 64, height: 0.9, angle: 80}),
      createMirroredPair(createSeam, 'M240 164 Q270 180 300 160', {
        depth: 0.4,
        puckering: 0.2,
      }),
      createMirroredPair(createStitches, 'M260 103 Q275 133 300 147'),
      createFold('M350 190 Q310 250 236 300', 9, 3),
      createFold('M352 236 Q310 290 244 340', 10, 2.4),
      createFold('M250 186 Q262 226 256 270', 4, 2),
      createDrape('M246 290 Q234 440 208 574', 14, 14, 0.1),
      createDrape('M284 300 Q268 440 264 580', 16, 20, 0.1),
      createDrape('M326 270 Q316 430 324 580', 16, 19, 0.1),
      createDrape('M352 300 Q364 440 386 574', 15, 15, 0.1),
      createDrape('M300 380 L294 576', 6, -5),
    ],
  });
}
