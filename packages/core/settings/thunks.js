import {selectCategoryToggles, selectRetailerToggles} from './selectors.js';
import {departmentChanged, disabledSlugsChanged} from './slice.js';
import {selectCurrentSearch} from '../history/selectors.js';

function toggleOption(listName, selectToggles, slug) {
  return (dispatch, getState) => {
    const toggles = selectToggles(getState());
    if (toggles.find(toggle => toggle.slug === slug).isLastEnabled) {
      return false;
    }
    const disabledSlugs = toggles
      .filter(toggle =>
        toggle.slug === slug ? toggle.isEnabled : !toggle.isEnabled,
      )
      .map(toggle => toggle.slug);
    dispatch(disabledSlugsChanged({[listName]: disabledSlugs}));
    return true;
  };
}

/** The thunk returns false, and changes nothing, for the last enabled retailer. */
export function toggleRetailer(slug) {
  return toggleOption('disabledRetailers', selectRetailerToggles, slug);
}

/** The thunk returns false, and changes nothing, for the last enabled category. */
export function toggleCategory(slug) {
  return toggleOption('disabledCategories', selectCategoryToggles, slug);
}

export function chooseDepartment(department) {
  return (dispatch, getState) => {
    const profileId = selectCurrentSearch(getState())?.sourceProfileId;
    dispatch(departmentChanged({department, profileId}));
  };
}
