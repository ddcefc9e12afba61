import {createEmbossing, createStitches} from '../engine/details.js';
import {CREPE} from '../engine/materials.js';
import {fract, lerp, noise, smoothstep, TAU} from '../engine/math.js';
import {addPanel} from '../engine/panel.js';
import {completePath} from '../engine/paths.js';
import {addSurface} from '../engine/surface.js';

const PLEAT_COUNT = 64;

export default function drawSkirt(scene) {
  addPanel(scene, {
    outline: completePath('M300 62 Q256 62 228 68 L230 96 H300'),
    material: CREPE,
    base: -60,
    albedo: 0.6,
  });
  addSurface(scene, {
    material: CREPE,
    steps: [1800, 70],
    textureSize: [900, 440],
    getPoint: (u, v) => {
      const turn = (u - 0.5) * TAU;
      const pleatPhase = fract(
        u * PLEAT_COUNT + 0.3 * v * noise(turn * 4, v * 0.6),
      );
      const pleat = Math.min(pleatPhase / 0.68, (1 - pleatPhase) / 0.32) - 0.5;
      const sway = 13 * v * Math.sin(turn * 6 + 2 * noise(turn, v * 0.4));
      const radius =
        lerp(70, 182, v ** 0.78) +
        sway +
        pleat * lerp(2, 11, v) * smoothstep(0, 0.04, v);
      const z = radius * Math.cos(turn) * 0.66;
      return [
        300 + radius * Math.sin(turn) + 6 * v * v,
        lerp(88, 498, v) + z * lerp(0.16, 0.34, v),
        z,
      ];
    },
  });
  addPanel(scene, {
    outline: completePath('M300 77 Q252 77 228 67 L227 92 Q252 103 300 103'),
    material: CREPE,
    base: 8,
    bevel: 1.5,
    details: [
      createEmbossing(
        x => 44 * Math.sqrt(Math.max(1 - ((x - 300) / 76) ** 2, 0)),
      ),
      createStitches(completePath('M228 70 Q252 80 300 80')),
      createStitches(completePath('M227 89 Q252 100 300 100')),
    ],
  });
}
