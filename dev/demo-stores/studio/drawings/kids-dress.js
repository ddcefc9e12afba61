import {
  createDrape,
  createMirroredPair,
  createRipple,
  createSeam,
  createStitches,
  createWrinkles,
} from '../engine/details.js';
import {OXFORD, PEARL, WHITE_COTTON} from '../engine/materials.js';
import {addPanel} from '../engine/panel.js';
import {completePath} from '../engine/paths.js';
import {
  addButton,
  addGatheredSkirt,
  drawBothSides,
  loosenOutlines,
} from '../parts.js';

export default function drawKidsDress(scene) {
  loosenOutlines(scene, 0.5);
  addGatheredSkirt(scene, {
    material: OXFORD,
    waist: [76, 238],
    hem: [178, 478],
  });
  addPanel(scene, {
    outline: completePath('M300 88 Q276 88 262 82 L262 130 H300'),
    material: OXFORD,
    base: 14,
    albedo: 0.75,
  });
  drawBothSides((orientPath, sign) => {
    addPanel(scene, {
      outline: orientPath('M160 172 L210 192 L205 205 Q178 201 155 185 Z'),
      material: OXFORD,
      base: 12,
    });
    addPanel(scene, {
      outline: orientPath(
        'M220 102 C186 92 158 116 152 150 Q149 168 158 177 Q182 194 208 196 L232 176 Z',
      ),
      material: OXFORD,
      base: 10,
      bevel: 40,
      inflation: 0.8,
      details: [
        createWrinkles({
          area: [300 - 86 * sign, 116, 4, 16],
          angle: 90 + 55 * sign,
          count: 6,
          length: 70,
          width: 3,
          height: 2.6,
        }),
        createWrinkles({
          area: [300 - 118 * sign, 186, 20, 4],
          angle: 90 + 22 * sign,
          count: 7,
          length: 64,
          width: 2.6,
          height: 2.4,
        }),
      ],
    });
  });
  addPanel(scene, {
    outline: completePath(
      'M300 120 C278 120 264 104 262 83 L216 102 C224 130 226 160 220 184 C222 204 224 222 222 240 Q260 251 300 251',
    ),
    material: OXFORD,
    base: 24,
    bevel: 70,
    inflation: 0.62,
    details: [
      createRipple({size: 40, height: 1}),
      createMirroredPair(createSeam, 'M290 120 V250', {depth: 0.7}),
      createMirroredPair(createDrape, 'M252 180 L256 252', 6, 2.4),
      createStitches(completePath('M222 236 Q260 247 300 247')),
    ],
  });
  drawBothSides(orientPath =>
    addPanel(scene, {
      outline: orientPath(
        'M263 81 C266 104 280 117 300 119 C300 146 276 156 256 144 C240 133 235 110 242 90 Z',
      ),
      material: WHITE_COTTON,
      lift: 5,
      stiffness: 8,
      details: [
        createStitches(
          orientPath(
            'M296 122 C294 143 275 151 258 140 C244 130 239 110 245 93',
          ),
        ),
      ],
    }),
  );
  for (const y of [156, 186, 216]) {
    addButton(scene, {x: 300, y, radius: 5.4, material: PEARL});
  }
}
