/** Converts an 8-bit sRGB channel to linear light in [0, 1] (IEC 61966-2-1). */
export function decodeSrgb(byte) {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** Converts linear light to an 8-bit sRGB channel, clamping it to [0, 1]. */
export function encodeSrgb(light) {
  const value = Math.min(Math.max(light, 0), 1);
  const encoded =
    value <= 0.0031308 ? value * 12.92 : 1.055 * value ** (1 / 2.4) - 0.055;
  return Math.round(encoded * 255);
}

export function parseLinearRgb(colorHex) {
  return [...Buffer.from(colorHex.slice(1), 'hex')].map(decodeSrgb);
}
