import Color from 'color';

/** The corners of the RGB cube that a hue gradient passes through. */
export const HUE_STOPS = [
  '#FF0000',
  '#FFFF00',
  '#00FF00',
  '#00FFFF',
  '#0000FF',
  '#FF00FF',
  '#FF0000',
];

/** Formats `[red, green, blue]`, each 0-255, as '#RRGGBB'. */
export function formatRgbAsHex(channels) {
  'worklet';
  const digits = channels.map(channel =>
    Math.round(channel).toString(16).padStart(2, '0'),
  );
  return `#${digits.join('').toUpperCase()}`;
}

/**
 * Converts hue in degrees, and saturation and brightness in percent. Runs on
 * the UI thread, where the `color` package is not available.
 */
export function convertHsvToHex({hue, saturation, brightness}) {
  'worklet';
  const maximum = (255 * brightness) / 100;
  const chroma = (maximum * saturation) / 100;
  return formatRgbAsHex(
    [5, 3, 1].map(sectorOffset => {
      const sector = (sectorOffset + hue / 60) % 6;
      return maximum - chroma * Math.max(0, Math.min(sector, 4 - sector, 1));
    }),
  );
}

/** A gray has no hue, so it takes `fallbackHue` and the ring does not jump. */
export function convertHexToHsv(hex, fallbackHue = 0) {
  const [hue, saturation, brightness] = Color(hex).hsv().array();
  return {hue: saturation === 0 ? fallbackHue : hue, saturation, brightness};
}
