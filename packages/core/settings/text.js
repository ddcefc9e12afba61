export const LAST_RETAILER_MESSAGE = 'Keep at least one store on.';
export const LAST_CATEGORY_MESSAGE = 'Keep at least one category on.';

/** Explains a Stores section without stores, by the result of `getMissingOptionsCause`. */
export const MISSING_OPTIONS_TEXT = {
  empty: {
    title: 'No stores yet',
    message: 'They appear here as soon as they join Huelark.',
  },
  offline: {
    title: 'Stores and categories need a connection',
    message: 'They load as soon as you’re back online.',
  },
  failed: {
    title: 'We couldn’t load stores and categories',
    message: 'Huelark isn’t answering right now.',
  },
};

/** Returns `empty`, `offline`, `failed` or `loading` for the filter options' `status`. */
export function getMissingOptionsCause(status, isOnline) {
  if (status === 'ready') {
    return 'empty';
  }
  return isOnline ? status : 'offline';
}

export function describeToggles(toggles) {
  const enabledCount = toggles.filter(toggle => toggle.isEnabled).length;
  return `Searching ${enabledCount} of ${toggles.length}`;
}
