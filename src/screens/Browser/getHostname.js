/** Returns the site name to show for `url`, or '' if `url` has no host. */
export function getHostname(url) {
  try {
    return new URL(url).hostname.replace(/^www\./, '');
  } catch {
    return '';
  }
}
