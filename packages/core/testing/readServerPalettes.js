import {readFileSync} from 'node:fs';

// Relative to the repository.
const PALETTES_PATH = 'server/src/huelark/analysis/palettes.py';

/** Returns the server's palettes, as arrays of `#RRGGBB` keyed by sub-season. */
export function readServerPalettes() {
  const matches = readFileSync(PALETTES_PATH, 'utf8').matchAll(
    /SubSeason\.(\w+): \(([^)]+)\)/g,
  );
  return Object.fromEntries(
    [...matches].map(([, name, source]) => [
      name.toLowerCase(),
      source.match(/#[0-9A-F]{6}/g),
    ]),
  );
}
