import Color from 'color';

// Floating-point error leaves an exact half, such as 76.5, on either side of the tie.
// Removing it first rounds every half up, as CSS does.
function roundToHex(color) {
  return color.rgb().round(6).hex();
}

/** @returns {{hue: number, saturation: number, brightness: number}} Degrees, percent, percent. */
export function convertHexToHsv(hex) {
  const [hue, saturation, brightness] = Color(hex).hsv().array();
  return {hue, saturation, brightness};
}

export function convertHsvToHex({hue, saturation, brightness}) {
  return roundToHex(Color.hsv(hue, saturation, brightness));
}

/** @returns {{hue: number, saturation: number, lightness: number}} Degrees, percent, percent. */
export function convertHexToHsl(hex) {
  const [hue, saturation, lightness] = Color(hex).hsl().array();
  return {hue, saturation, lightness};
}

export function convertHslToHex({hue, saturation, lightness}) {
  return roundToHex(Color.hsl(hue, saturation, lightness));
}

/** Channels range from 0 to 255 and may be fractional. */
export function convertRgbToHex({red, green, blue}) {
  return Color.rgb(red, green, blue).hex();
}

/** @returns {number[]} CIELAB L*, a* and b*. */
export function convertHexToLab(hex) {
  return Color(hex).lab().array();
}
