import {getRequestErrorMessage} from '../api/errorMessages.js';

export const CONSENT_NOTE =
  'The photo is sent to Huelark for analysis and is not kept. Only the colors come back, and they stay on this device.';

export const OFFLINE_MESSAGE = 'Analyze needs a connection.';
export const WARNINGS_TITLE = 'About this photo';

export const UNSAVED_RESULT_TEXT = {
  title: 'Save these colors?',
  message: 'The photo isn’t kept, so getting them back takes a new analysis.',
};

export const INTRO_TITLES = {
  self: 'Find your colors',
  friend: 'Find their colors',
};

export const INTRO_MESSAGE =
  'One photo shows the season and the 12 colors that suit best.';

export const LIGHTING_TIPS = [
  'Face a window, in soft daylight',
  'Take off glasses and hats',
  'Skip filters and heavy makeup',
];

export const SUBJECTS = [
  {slug: 'self', name: 'Me'},
  {slug: 'friend', name: 'A friend'},
];

export const SWATCHES = [
  {field: 'skinHex', name: 'Skin'},
  {field: 'hairHex', name: 'Hair'},
  {field: 'eyeHex', name: 'Eyes'},
];

export const ADJUSTMENT_TABS = [
  ...SWATCHES.map(({field, name}) => ({slug: field, name})),
  {slug: 'season', name: 'Season'},
];

export const SEASONS = [
  {slug: 'spring', name: 'Spring', summary: 'Warm and clear'},
  {slug: 'summer', name: 'Summer', summary: 'Cool and soft'},
  {slug: 'autumn', name: 'Autumn', summary: 'Warm and rich'},
  {slug: 'winter', name: 'Winter', summary: 'Cool and bold'},
];

const ADVICE_BY_SUB_SEASON = {
  light_spring: 'fresh, sunlit pastels',
  warm_spring: 'clear, golden colors',
  bright_spring: 'vivid, warm colors',
  light_summer: 'airy, cool pastels',
  cool_summer: 'calm, blue-based colors',
  soft_summer: 'misty, muted colors',
  soft_autumn: 'gentle, earthy colors',
  warm_autumn: 'spicy, golden colors',
  deep_autumn: 'dark, earthy colors',
  deep_winter: 'dark jewel tones',
  cool_winter: 'crisp, icy colors',
  bright_winter: 'vivid, cool colors',
};

const WARM_SEASONS = ['spring', 'autumn'];

const ONE_FACE_MESSAGE = 'Use a photo with one clear face.';
const UNREADABLE_MESSAGE = 'We couldn’t read that photo. Choose another one.';

// Sending the same photo again cannot fix these.
const PHOTO_ERROR_MESSAGES = {
  no_face: ONE_FACE_MESSAGE,
  multi_face: ONE_FACE_MESSAGE,
  unreadable_photo: UNREADABLE_MESSAGE,
  invalid_image: UNREADABLE_MESSAGE,
  image_too_large: UNREADABLE_MESSAGE,
  body_too_large: UNREADABLE_MESSAGE,
};

/** Turns `deep_autumn` into "Deep Autumn", and `autumn` into "Autumn". */
export function formatSeason(slug) {
  return slug
    .split('_')
    .map(word => word[0].toUpperCase() + word.slice(1))
    .join(' ');
}

/** Returns the line above the season and the palette's heading for `{subject, label}`. */
export function getResultHeadings({subject, label}) {
  const possessive = subject === 'self' ? 'Your' : 'Their';
  return {
    seasonCaption: label.trim() || `${possessive} season`,
    paletteTitle: `${possessive} palette`,
  };
}

/** Returns the one sentence that explains a result. */
export function describeResult({
  undertone,
  depth,
  contrast,
  season,
  subSeason,
}) {
  const advice = ADVICE_BY_SUB_SEASON[subSeason];
  const oppositeUndertone = WARM_SEASONS.includes(season) ? 'cool' : 'warm';
  // Only a season chosen in Adjust can oppose the undertone.
  if (undertone === oppositeUndertone) {
    return `The undertone reads ${undertone}, but you chose ${formatSeason(season)} and its ${advice}.`;
  }
  const depthText = depth === 'medium' ? 'medium depth' : `${depth} coloring`;
  return `A ${undertone} undertone, ${depthText} and ${contrast} contrast, paired with ${advice}.`;
}

/** Describes a job that is uploading or analyzing. */
export function describeProgress({status, uploadProgress}) {
  const percent = Math.floor(uploadProgress * 100);
  return status === 'uploading'
    ? {percent, title: 'Sending the photo', message: `${percent}% sent`}
    : {percent, title: 'Reading the colors', message: 'Skin, hair and eyes'};
}

/** `canRetry` is false when the user needs another photo. */
export function describeAnalysisError(errorCode) {
  const photoMessage = PHOTO_ERROR_MESSAGES[errorCode];
  return {
    title: photoMessage
      ? 'That photo won’t work'
      : 'The analysis didn’t finish',
    message: photoMessage ?? getRequestErrorMessage(errorCode),
    canRetry: !photoMessage,
  };
}
