import {
  createEmbossing,
  createFold,
  createInlay,
  createSeam,
  createShading,
  createStitches,
} from '../engine/details.js';
import {
  createMaterial,
  sampleFibers,
  STEEL,
  SUEDE,
  WHITE_COTTON,
} from '../engine/materials.js';
import {createRange, gaussian} from '../engine/math.js';
import {addPanel} from '../engine/panel.js';
import {
  createCurve,
  createEllipse,
  offsetPath,
  translatePath,
} from '../engine/paths.js';

const RUBBER = createMaterial({
  color: '#E6E1D5',
  texture: sampleFibers,
  bumpHeight: 0.06,
  gloss: 0.25,
  roughness: 0.7,
});
const GUM_RUBBER = createMaterial({
  color: '#B98A55',
  gloss: 0.25,
  roughness: 0.7,
});
const LINING = createMaterial({color: '#E2D6C2', gloss: 0.2, roughness: 0.7});

const WELT = 'M46 358 C140 368 260 372 380 371 C460 370 520 364 558 350';
const COLLAR = 'M68 214 C96 216 112 254 156 256 C194 256 208 232 226 218';
const EYELET_LINE = 'M232 240 C280 262 340 294 398 315';

export default function drawSneaker(scene) {
  addPanel(scene, {
    outline:
      'M70 212 C100 204 124 228 160 228 C190 228 206 212 226 204 L250 280 H80 Z',
    material: LINING,
    base: -6,
    bevel: 8,
    details: [createShading('M90 250 Q160 280 220 240', 20, 0.45)],
  });
  addPanel(scene, {
    outline:
      'M212 232 C212 206 220 182 236 180 C252 180 266 200 290 216 C330 244 380 274 420 294 L380 330 Z',
    material: SUEDE,
    base: 2,
    bevel: 16,
    details: [
      createStitches(
        'M218 226 C218 206 224 187 236 186 C250 186 262 204 286 220',
      ),
    ],
  });
  addPanel(scene, {
    outline:
      'M52 372 C40 320 54 262 64 220 Q65 214 68 214 C96 216 112 254 156 256 C194 256 208 232 226 218 Q234 213 244 219 C296 246 350 276 412 289 C456 298 500 302 528 314 C548 323 554 338 552 366 L480 398 H60 Z',
    material: SUEDE,
    base: 8,
    bevel: 90,
    inflation: 0.85,
    details: [
      createEmbossing(
        (x, y) => -11 * gaussian((x - 220) / 80) * gaussian((y - 350) / 50),
      ),
      createSeam(offsetPath(COLLAR, 15), {depth: 2, puckering: 0.15}),
      createStitches(offsetPath(COLLAR, 19), {pitch: 4.5}),
      createFold('M440 286 Q430 312 438 344', 4, -1.4),
      createFold('M458 290 Q450 310 456 334', 3, -1),
      createRange(12).map(index => {
        const [x, y] = [
          214 + (index % 4) * 17 + Math.floor(index / 4) * -8,
          300 + (index % 4) * 7 + Math.floor(index / 4) * 14,
        ];
        return createShading(`M${x} ${y} h0.5`, 1.7, 0.15);
      }),
    ],
  });
  addOverlay(
    scene,
    'M52 372 C43 334 48 296 55 262 C100 274 140 310 158 378 Z',
    'M54 267 C98 279 135 313 153 378',
  );
  addOverlay(
    scene,
    'M55 262 L64 216 Q66 210 74 213 C84 216 94 222 102 230 L92 278 Q74 267 55 262 Z',
    'M98 230 L88 274',
  );
  addOverlay(
    scene,
    'M226 217 Q234 212 244 218 C296 245 350 275 412 288 Q420 312 402 332 C340 316 270 280 210 250 Q214 230 226 217 Z',
    'M214 248 C272 276 340 311 400 327 Q414 310 408 290',
  );
  addOverlay(
    scene,
    'M340 380 C348 354 372 338 402 332 C450 346 500 334 524 311 C548 321 555 338 553 366 L540 380 Z',
    'M345 380 C353 357 375 343 402 337 C452 351 502 339 528 315',
  );
  addLaces(scene);
  addSole(scene);
  scene.addFloorShadow('M52 406 H500 Q480 415 380 416 H60 Z');
}

function addOverlay(scene, outline, stitchPath) {
  addPanel(scene, {
    outline,
    material: SUEDE,
    lift: 2,
    bevel: 1.6,
    stiffness: 1.5,
    details: [createStitches(stitchPath, {pitch: 4.5, width: 0.7})],
  });
}

function addLaces(scene) {
  const getEyelet = createCurve(EYELET_LINE);
  for (const index of createRange(7)) {
    const [x, y] = getEyelet(0.03 + index * 0.155);
    addPanel(scene, {
      outline: createEllipse(x, y, 5.6),
      material: STEEL,
      lift: 0.5,
      inflation: 0.7,
      details: [createShading(`M${x} ${y} h0.5`, 3, 0.05)],
    });
    const lacePaths = [
      `M${x} ${y} q0 -22 ${16 - index} ${-42 + index * 2.4}`,
      `M${x} ${y} q10 -22 34 ${-27 + index * 2}`,
    ];
    for (const lace of lacePaths.slice(0, index < 6 ? 2 : 1).reverse()) {
      addPanel(scene, {
        outline: [
          ...offsetPath(lace, 3.6),
          ...offsetPath(lace, -3.6).reverse(),
        ],
        material: WHITE_COTTON,
        lift: 3,
        stiffness: 6,
        inflation: 0.8,
      });
    }
  }
}

function addSole(scene) {
  addPanel(scene, {
    outline: `${WELT} C564 362 562 382 550 392 C510 408 450 414 380 414 H70 Q48 414 45 404 Q42 380 46 358 Z`,
    material: RUBBER,
    base: 30,
    bevel: 4,
    inflation: 1,
    details: [
      createEmbossing(
        x => 36 * Math.sqrt(Math.max(1 - ((x - 302) / 262) ** 4, 0)),
      ),
      createSeam(translatePath(WELT, 0, 10), {depth: 1.2, puckering: 0}),
      createStitches(translatePath(WELT, 0, 10), {pitch: 7, width: 0.9}),
      createInlay(
        'M40 402 C140 407 260 407 380 406 C460 405 520 398 562 378 V420 H40 Z',
        GUM_RUBBER,
        -0.6,
      ),
    ],
  });
}
