import {converter, displayable, formatHex} from 'culori';

const toDin99o = converter('dlab');
const toLch = converter('lch65');

// Steps of the R3 low-discrepancy sequence: powers of 1/g, where g^4 = g + 1.
const R3_STEPS = [0.8191725134, 0.6710436067, 0.5497004779];

// Every retailer stocks these, and an even sample of the gamut seldom lands on them.
const STAPLE_COLORS = [
  '#141416',
  '#F6F5F2',
  '#1B2A44',
  '#8E9093',
  '#3A3C40',
  '#EDE3CF',
  '#C19A6B',
];

const isBetween = (value, min, max) => value >= min && value <= max;
const isRosy = ({h}, maxHue) => h >= 335 || h <= maxHue;

/** Predicates on a CIE LCh color: the shades in which a kind of product is plausible. */
export const SHADE_RANGES = {
  any: () => true,
  muted: ({c}) => c <= 58,
  lip: lch =>
    isRosy(lch, 50) && isBetween(lch.l, 22, 68) && isBetween(lch.c, 22, 85),
  cheek: lch =>
    isRosy(lch, 58) && isBetween(lch.l, 45, 80) && isBetween(lch.c, 20, 60),
  // A glaze far from the white backdrop and from gray has a name that describes its image.
  glaze: ({l, c}) => isBetween(l, 24, 84) && isBetween(c, 10, 55),
};

/**
 * Yields an endless sequence of '#RRGGBB' colors in `shadeRange`, evenly spaced in DIN99o.
 * Even spacing keeps one item from appearing twice among the matches closest to a color.
 */
export function* generateColors(shadeRange, random) {
  const candidates = generateCandidates(random);
  for (const color of candidates) {
    if (displayable(color) && color.l >= 7 && shadeRange(toLch(color))) {
      yield formatHex(color).toUpperCase();
    }
  }
}

function* generateCandidates(random) {
  for (const hex of STAPLE_COLORS) {
    const {l, a, b} = toDin99o(hex);
    const jitter = range => (random() - 0.5) * range;
    yield {
      mode: 'dlab',
      l: l + jitter(5),
      a: a + jitter(3),
      b: b + jitter(3),
    };
  }
  let position = [random(), random(), random()];
  while (true) {
    position = position.map((value, axis) => (value + R3_STEPS[axis]) % 1);
    const [l, a, b] = position;
    // sRGB lies within 50 of the neutral axis.
    yield {mode: 'dlab', l: l * 100, a: a * 100 - 50, b: b * 100 - 50};
  }
}
