import {formatSeason} from '../analysis/text.js';
import {formatDate} from '../format/date.js';

/** Returns the line under a profile's label, such as "Deep Autumn · Jan 10". */
export function describeProfile({season, subSeason, createdAt}) {
  return `${formatSeason(subSeason ?? season)} · ${formatDate(createdAt)}`;
}
