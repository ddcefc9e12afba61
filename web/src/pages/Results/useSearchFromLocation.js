import {selectCurrentSearch} from '@huelark/core/history/selectors';
import {historyCursorMoved} from '@huelark/core/history/slice';
import {openSharedColors} from '@huelark/core/history/thunks';
import {useLayoutEffect} from 'react';
import {useSelector, useStore} from 'react-redux';
import {navigate, useHistoryState} from 'wouter/use-browser-location';

import {getSearchLocation} from '../../navigation/searchLocation';

/** Makes the location's search the current one. Returns it, or null until then. */
export default function useSearchFromLocation(colors) {
  const store = useStore();
  const searchId = useHistoryState()?.searchId;

  useLayoutEffect(() => {
    store.dispatch(historyCursorMoved(searchId));
    // This starts a search only if the cursor's own has other colors.
    store.dispatch(openSharedColors(colors));

    const search = selectCurrentSearch(store.getState());
    if (search.id !== searchId) {
      const {href, state} = getSearchLocation(search);
      navigate(href, {state, replace: true});
    }
  }, [colors, searchId, store]);

  const search = useSelector(selectCurrentSearch);
  return search?.colors.join() === colors.join() ? search : null;
}
