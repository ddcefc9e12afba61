import {convertHexToHsl, convertHslToHex} from './conversion.js';

const SHADE_LIGHTNESS_OFFSETS = [-30, -15, 0, 15, 30];
const RELATED_HUE_OFFSETS = [-30, -15, 15, 30];
const COMPLEMENT_HUE_OFFSETS = [180, 150, 210];
const MIN_LIGHTNESS = 5;
const MAX_LIGHTNESS = 95;
const GRAY_SATURATION_THRESHOLD = 5;

export const GRAY_NOTE =
  'Black, white and gray go with everything, so this color has no neighbors or opposites.';

/** A gray has no hue to rotate, so its `related` and `complements` are empty. */
export function createScheme(baseHex) {
  const base = convertHexToHsl(baseHex);
  const isGray = base.saturation < GRAY_SATURATION_THRESHOLD;

  const shiftLightness = offset =>
    convertHslToHex({
      ...base,
      lightness: Math.min(
        MAX_LIGHTNESS,
        Math.max(MIN_LIGHTNESS, base.lightness + offset),
      ),
    });
  const rotateHue = offset =>
    convertHslToHex({...base, hue: (base.hue + offset + 360) % 360});

  return {
    baseHex,
    isGray,
    shades: SHADE_LIGHTNESS_OFFSETS.map(shiftLightness),
    related: isGray ? [] : RELATED_HUE_OFFSETS.map(rotateHue),
    complements: isGray ? [] : COMPLEMENT_HUE_OFFSETS.map(rotateHue),
  };
}

/** Returns the non-empty groups of `scheme`, with the headings of the Scheme panel. */
export function listSchemeGroups({shades, related, complements}) {
  return [
    {title: 'Darker / Lighter', subtitle: 'Shades and tints', colors: shades},
    {
      title: 'Related Colors',
      subtitle: 'Neighbors on the wheel',
      colors: related,
    },
    {title: 'Complements', subtitle: 'Opposite colors', colors: complements},
  ].filter(group => group.colors.length > 0);
}

/** Returns the colors to offer when `hex` has no products: related ones, or shades of a gray. */
export function listAlternativeColors(hex) {
  const {isGray, shades, related} = createScheme(hex);
  const colors = new Set(isGray ? shades : related);
  colors.delete(hex);
  return [...colors];
}
