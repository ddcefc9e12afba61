import {categoryChanged} from './slice.js';
import {selectCurrentSearch} from '../history/selectors.js';

/** Narrows the current search to one category slug, or to all with null. */
export function chooseCategory(category) {
  return (dispatch, getState) => {
    const searchId = selectCurrentSearch(getState()).id;
    dispatch(categoryChanged({searchId, category}));
  };
}
