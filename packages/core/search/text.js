import {getColorName} from '../color/names.js';

export const START_TEXT = {
  title: 'Start with a color',
  message:
    'See it in clothes, nail polish and fabric from many stores at once.',
};

export const TOOL_TEXT = {
  analyze: {
    title: 'Find my colors',
    description: 'From a selfie, or a friend’s photo',
    offlineDescription: 'Available when you’re back online',
  },
  pickColor: {
    title: 'Pick a color',
    description: 'From the wheel or a photo',
  },
  random: {title: 'Random color', description: 'A new shade every time'},
};

export const NO_PRODUCTS_TEXT = {
  title: 'No products close to this color',
  message: 'Try one of its related colors.',
};

export const SEARCH_ERROR_TITLES = {
  search: 'We couldn’t load products',
  section: 'We couldn’t load this color',
  page: 'We couldn’t load more',
};

/** Returns what the Offline banner says on Results. */
export function describeOfflineResults(sections) {
  return sections.some(section => section.status === 'ready')
    ? 'Showing saved results'
    : 'Products need a connection';
}

export function getHarmoniesTitle(colorHex) {
  return `Goes with ${getColorName(colorHex).toLowerCase()}`;
}
