import {useBottomSheetModal} from '@gorhom/bottom-sheet';
import {openSharedColors} from '@huelark/core/history/thunks';
import {
  INVALID_LINK_MESSAGE,
  parseShareUrl,
} from '@huelark/core/links/shareLink';
import {useEffect, useEffectEvent} from 'react';
import {useDispatch} from 'react-redux';

import useShowResults from './useShowResults';
import useShowToast from '../components/useShowToast';
import {useServices} from '../services/ServicesContext';

/** Runs the search of the link that launched the app, and of each later one. */
export default function useSharedLinks() {
  const {links, crashReporter} = useServices();
  const {dismissAll: closeSheets} = useBottomSheetModal();
  const dispatch = useDispatch();
  const showResults = useShowResults();
  const showToast = useShowToast();

  const openLink = useEffectEvent(url => {
    const colors = parseShareUrl(url);
    if (colors) {
      dispatch(openSharedColors(colors));
      closeSheets();
      showResults();
    } else {
      showToast(INVALID_LINK_MESSAGE);
    }
  });

  useEffect(() => {
    links.getInitialUrl().then(
      url => url && openLink(url),
      error => crashReporter.recordError(error),
    );
    return links.subscribe(url => openLink(url));
  }, [crashReporter, links]);
}
