import {selectIsOffline, selectSections} from '@huelark/core/search/selectors';
import {useSelector} from 'react-redux';

import OfflineBanner from '../../components/OfflineBanner';

const selectHasResults = state =>
  selectSections(state).some(section => section.status === 'ready');

export default function ResultsOfflineBanner() {
  const isOffline = useSelector(selectIsOffline);
  const hasResults = useSelector(selectHasResults);

  if (!isOffline) {
    return null;
  }
  return (
    <OfflineBanner
      message={
        hasResults ? 'Showing saved results' : 'Products need a connection'
      }
    />
  );
}
