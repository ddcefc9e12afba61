import {MAX_PROFILE_COUNT} from './thunks.js';
import {formatSeason} from '../analysis/text.js';
import {formatDate} from '../format/date.js';

export const EMPTY_PROFILES_TEXT = {
  title: 'No saved palettes yet',
  message: 'Find the colors that suit you or a friend, and keep them here.',
};

export const PROFILE_SAVED_MESSAGE = 'Saved to Profiles';

export const REPLACE_PROFILE_TEXT = {
  title: 'No room to save another',
  message: `You have ${MAX_PROFILE_COUNT} saved palettes. Replace one to keep these colors.`,
};

/** Returns the line under a profile's label, such as "Deep Autumn · Jan 10". */
export function describeProfile({subSeason, createdAt}) {
  return `${formatSeason(subSeason)} · ${formatDate(createdAt)}`;
}

export function describeDeletion({label}) {
  return `Deleted “${label}”`;
}

export function describeReplacement({label}) {
  return `Replaced “${label}”`;
}
