import Color from 'color';

/** @returns {{hue: number, saturation: number, lightness: number}} Degrees, percent, percent. */
export function convertHexToHsl(hex) {
  const [hue, saturation, lightness] = Color(hex).hsl().array();
  return {hue, saturation, lightness};
}

export function convertHslToHex({hue, saturation, lightness}) {
  // Floating-point error leaves an exact half, such as 76.5, on either side of the tie.
  // Removing it first rounds every half up, as CSS does.
  return Color.hsl(hue, saturation, lightness).rgb().round(6).hex();
}

/** @returns {number[]} CIELAB L*, a* and b*. */
export function convertHexToLab(hex) {
  return Color(hex).lab().array();
}
