function listOptions(hexByName) {
  return Object.entries(hexByName).map(([name, colorHex]) => ({
    name,
    colorHex,
  }));
}

/**
 * The colors offered in place of a measured swatch, by result field. Each list
 * runs from light to deep, with warm and cool options at every depth.
 */
export const SWATCH_OPTIONS = {
  skinHex: listOptions({
    Porcelain: '#F1D6CD',
    Ivory: '#F2D5B8',
    'Rose beige': '#DDB1A2',
    Sand: '#DDB48C',
    Olive: '#BC9A73',
    'Rose tan': '#B58270',
    Caramel: '#B07A4C',
    Chestnut: '#87552F',
    Cocoa: '#7A5044',
    Walnut: '#5C3A22',
    Espresso: '#462E29',
  }),
  hairHex: listOptions({
    White: '#E8E6E1',
    Gray: '#9B9A98',
    Platinum: '#DDD2B9',
    Golden: '#C9A262',
    'Ash blond': '#A39888',
    Copper: '#A8552A',
    Auburn: '#6E3420',
    'Golden brown': '#6B4A2E',
    'Ash brown': '#5E5249',
    'Dark brown': '#332925',
    Black: '#17161A',
  }),
  eyeHex: listOptions({
    'Light blue': '#9DBBD3',
    Blue: '#5580A8',
    'Blue-gray': '#74879A',
    Gray: '#868B8D',
    'Gray-green': '#77866F',
    Green: '#5C7A45',
    Hazel: '#7D6B3A',
    Amber: '#9A672B',
    Brown: '#603D24',
    'Dark brown': '#3B271B',
    Black: '#1F1815',
  }),
};

/** A few typical colors that illustrate each season. Palettes come from the server. */
export const SEASON_SAMPLES = {
  spring: ['#F5705A', '#F9CF4F', '#8CC63F', '#2BB8B3'],
  summer: ['#D98BA0', '#B7A3CC', '#8FA9D0', '#7FB5B0'],
  autumn: ['#B5532A', '#C98A2B', '#7A7F35', '#2F6B62'],
  winter: ['#C8102E', '#5B2A86', '#0B3FA8', '#007A5E'],
};
