import {parseHex, stripHash} from '../color/hex.js';

export const MAX_COLOR_COUNT = 12;

export const INVALID_LINK_MESSAGE = 'That color link isn’t valid.';

// An optional origin, the path, then an optional query or fragment that a chat app appended.
const SHARE_URL_PATTERN =
  /^(?:https?:\/\/[^/?#]+)?\/c\/([0-9a-f-]+)\/?(?:[?#].*)?$/i;

export function createSharePath(colors) {
  return `/c/${colors.map(stripHash).join('-')}`;
}

export function createShareUrl(webUrl, colors) {
  return webUrl.replace(/\/+$/, '') + createSharePath(colors);
}

/**
 * @param {string} url An absolute URL or a path.
 * @returns {string[] | null} The distinct colors, or null if `url` is malformed.
 */
export function parseShareUrl(url) {
  const colors = SHARE_URL_PATTERN.exec(url)?.[1].split('-').map(parseHex);
  if (!colors || colors.length > MAX_COLOR_COUNT || colors.includes(null)) {
    return null;
  }
  return [...new Set(colors)];
}
