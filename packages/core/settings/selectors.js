import {createSelector} from '@reduxjs/toolkit';

import {selectDepartment} from './slice.js';

function createToggles(options, disabledSlugs) {
  const enabledCount = options.filter(
    option => !disabledSlugs.includes(option.slug),
  ).length;
  return options.map(option => {
    // The server can remove the only enabled option; the rest then count as enabled.
    const isEnabled =
      enabledCount === 0 || !disabledSlugs.includes(option.slug);
    const isLastEnabled = isEnabled && (enabledCount || options.length) === 1;
    return {...option, isEnabled, isLastEnabled};
  });
}

/** Returns `{slug, name, isEnabled, isLastEnabled}` for each retailer. */
export const selectRetailerToggles = createSelector(
  [
    state => state.filterOptions.retailers,
    state => state.settings.disabledRetailers,
  ],
  createToggles,
);

/** Returns `{slug, name, isEnabled, isLastEnabled}` for each category. */
export const selectCategoryToggles = createSelector(
  [
    state => state.filterOptions.categories,
    state => state.settings.disabledCategories,
  ],
  createToggles,
);

export const selectEnabledCategories = createSelector(
  [selectCategoryToggles],
  toggles => toggles.filter(toggle => toggle.isEnabled),
);

function listFilterSlugs(toggles) {
  return toggles.every(toggle => toggle.isEnabled)
    ? []
    : toggles.filter(toggle => toggle.isEnabled).map(toggle => toggle.slug);
}

/** Returns the filters that Settings imposes. An empty list means no restriction. */
export const selectFilters = createSelector(
  [selectRetailerToggles, selectCategoryToggles, selectDepartment],
  (retailerToggles, categoryToggles, department) => ({
    retailers: listFilterSlugs(retailerToggles),
    categories: listFilterSlugs(categoryToggles),
    department,
  }),
);
