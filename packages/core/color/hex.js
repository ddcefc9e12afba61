const HEX_PATTERN = /^#[0-9A-Fa-f]{6}$/;

export const HEX_ERROR_MESSAGE =
  'Enter six digits or letters A to F, like #3366CC.';

/**
 * Parses typed or pasted text, ignoring surrounding spaces and a missing `#`.
 *
 * @param {string} text
 * @returns {string | null} Upper-case `#RRGGBB`, or null if `text` is invalid.
 */
export function parseHex(text) {
  const trimmedText = text.trim();
  const hex = trimmedText.startsWith('#') ? trimmedText : `#${trimmedText}`;
  return HEX_PATTERN.test(hex) ? hex.toUpperCase() : null;
}

/** Returns the `RRGGBB` form that URLs carry. */
export function stripHash(hex) {
  return hex.slice(1);
}
