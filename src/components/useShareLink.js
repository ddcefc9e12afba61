import {useCallback} from 'react';

import useShowToast from './useShowToast';
import {useServices} from '../services/ServicesContext';

/** Returns `shareLink({url, title})`, which opens the system share sheet. */
export default function useShareLink() {
  const {share} = useServices();
  const showToast = useShowToast();

  return useCallback(
    link =>
      share
        .shareLink(link)
        .catch(() => showToast('We couldn’t share that link. Try again.')),
    [share, showToast],
  );
}
