import {CLAY, GLAZE} from '../engine/materials.js';
import {gaussian, smoothstep} from '../engine/math.js';
import {createEllipse} from '../engine/paths.js';
import {addLathe} from '../engine/surface.js';

const FLUTE_COUNT = 26;

export default function drawVase(scene) {
  scene.pitch = 12;
  addLathe(scene, {
    profile:
      'M30 150 Q34 100 48 82 Q54 74 59 78 Q62 82 57 89 C44 108 40 140 46 166 C56 208 140 240 144 340 C146 410 112 470 84 500',
    material: GLAZE,
    steps: [900, 500],
    getRadius: (radius, angle, y) => {
      const flute = Math.abs(Math.sin((angle * FLUTE_COUNT) / 2));
      return (
        radius *
        (1 - 0.035 * flute * smoothstep(170, 230, y) * smoothstep(498, 470, y))
      );
    },
    getAlbedo: (u, v) =>
      1 + 0.4 * gaussian((v - 0.15) / 0.015) - 0.5 * smoothstep(0.12, 0.04, v),
  });
  addLathe(scene, {
    profile: 'M83 498 Q78 504 78 514 Q78 518 73 518 H0',
    material: CLAY,
  });
  scene.addFloorShadow(createEllipse(...scene.projectCircle(300, 518, 79)));
}
