import {convertHexToLab} from './conversion.js';
import {HEX_BY_COLOR_NAME} from './nameTable.js';

let namedColors;

// Converted on first use, to keep the work out of start-up.
function getNamedColors() {
  namedColors ??= Object.entries(HEX_BY_COLOR_NAME).map(([name, hex]) => ({
    name,
    lab: convertHexToLab(hex),
  }));
  return namedColors;
}

// CIE94, which weighs hue above chroma as color names do. Product matching is the server's job.
function measureDifference([l1, a1, b1], [l2, a2, b2]) {
  const chroma = Math.hypot(a1, b1);
  const deltaChroma = chroma - Math.hypot(a2, b2);
  const deltaHue = Math.sqrt(
    Math.max(0, (a1 - a2) ** 2 + (b1 - b2) ** 2 - deltaChroma ** 2),
  );
  return Math.hypot(
    l1 - l2,
    deltaChroma / (1 + 0.045 * chroma),
    deltaHue / (1 + 0.015 * chroma),
  );
}

/** Returns the name of the nearest named color, such as "Cobalt blue". */
export function getColorName(hex) {
  const lab = convertHexToLab(hex);
  let nearest = {name: '', difference: Infinity};
  for (const namedColor of getNamedColors()) {
    const difference = measureDifference(lab, namedColor.lab);
    if (difference < nearest.difference) {
      nearest = {name: namedColor.name, difference};
    }
  }
  return nearest.name;
}
