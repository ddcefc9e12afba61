// Both clients' drawings. A shape is `{type, ...attributes}` of an SVG element, back to front.
import {COLORS, DOTTED_RING_COLORS} from './tokens.js';

const DECK_PIVOT = {x: 86, y: 104};
const DECK_CARD_ANGLES = [-34, -6, 22];
const DECK_TINT_OPACITIES = [1, 0.62, 0.3];

const FAN_CARD = {width: 28, height: 100};
const FAN_HUB_RADIUS = 26;
const FAN_SPREAD_DEGREES = 164;

/** The size of a state drawing, and the square on its badge that an icon fills. */
export const STATE_DRAWING_LAYOUT = {
  width: 168,
  height: 132,
  icon: {x: 123, y: 91, size: 24},
};

function createPaintCard(colorHex, cardIndex) {
  const transform = `rotate(${DECK_CARD_ANGLES[cardIndex]} ${DECK_PIVOT.x} ${DECK_PIVOT.y})`;
  const card = {
    x: 64,
    y: 8,
    width: 44,
    height: 110,
    rx: 8,
    fill: COLORS.surface,
    stroke: COLORS.controlBorder,
  };
  const tints = DECK_TINT_OPACITIES.map((opacity, tintIndex) => ({
    x: 68,
    y: 12 + tintIndex * 24,
    width: 36,
    height: 22,
    rx: 4,
    fill: colorHex,
    opacity,
  }));
  const label = {
    x: 69.5,
    y: 88.5,
    width: 21,
    height: 3,
    rx: 1.5,
    fill: COLORS.divider,
  };
  return [card, ...tints, label].map(rect => ({
    type: 'rect',
    ...rect,
    transform,
  }));
}

/** A fan deck of three paint cards in `colorHexes`, with an empty badge. */
export function createStateDrawing(colorHexes) {
  const {width, height, icon} = STATE_DRAWING_LAYOUT;
  const shadow = {
    type: 'ellipse',
    cx: DECK_PIVOT.x,
    cy: 125,
    rx: 52,
    ry: 6,
    fill: COLORS.tile,
  };
  const rivet = {
    type: 'circle',
    cx: DECK_PIVOT.x,
    cy: DECK_PIVOT.y,
    r: 3.5,
    fill: COLORS.controlBorder,
  };
  const badge = {
    type: 'circle',
    cx: icon.x + icon.size / 2,
    cy: icon.y + icon.size / 2,
    r: 22.5,
    fill: COLORS.surface,
    stroke: COLORS.controlBorder,
  };
  return {
    viewBox: `0 0 ${width} ${height}`,
    shapes: [shadow, ...colorHexes.flatMap(createPaintCard), rivet, badge],
  };
}

/** The palette as a stylist's swatch fan, opened around the skin color. */
export function createPaletteFan(colorHexes, skinHex) {
  const stepDegrees = FAN_SPREAD_DEGREES / (colorHexes.length - 1);
  const cards = colorHexes.map((colorHex, index) => ({
    type: 'rect',
    ...FAN_CARD,
    x: -FAN_CARD.width / 2,
    y: -FAN_CARD.height,
    rx: 6,
    fill: colorHex,
    stroke: COLORS.surface,
    strokeWidth: 2,
    transform: `rotate(${index * stepDegrees - FAN_SPREAD_DEGREES / 2})`,
  }));
  const hub = {type: 'circle', r: FAN_HUB_RADIUS, fill: COLORS.surface};
  const skin = {
    type: 'circle',
    r: FAN_HUB_RADIUS - 4,
    fill: skinHex,
    stroke: COLORS.swatchHairline,
  };
  return {viewBox: '-104 -102 208 128', shapes: [...cards, hub, skin]};
}

/** The Analyze tool's mark: a ring of palette dots. */
export const DOTTED_RING = {
  viewBox: '-12 -12 24 24',
  shapes: DOTTED_RING_COLORS.map((colorHex, index) => ({
    type: 'circle',
    cy: -9.4,
    r: 2.4,
    fill: colorHex,
    transform: `rotate(${(360 * index) / DOTTED_RING_COLORS.length})`,
  })),
};
