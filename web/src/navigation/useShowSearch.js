import {selectCurrentSearch} from '@huelark/core/history/selectors';
import {useStore} from 'react-redux';
import {useLocation} from 'wouter';

import {getSearchLocation} from './searchLocation';

/** Returns a function that dispatches a thunk that starts a search, then opens that search. */
export default function useShowSearch() {
  const store = useStore();
  const [, navigate] = useLocation();

  return searchThunk => {
    store.dispatch(searchThunk);
    const {href, state} = getSearchLocation(
      selectCurrentSearch(store.getState()),
    );
    navigate(href, {state});
  };
}
