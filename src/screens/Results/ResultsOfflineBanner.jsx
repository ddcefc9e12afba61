import {selectIsOffline, selectSections} from '@huelark/core/search/selectors';
import {describeOfflineResults} from '@huelark/core/search/text';
import {useSelector} from 'react-redux';

import OfflineBanner from '../../components/OfflineBanner';

export default function ResultsOfflineBanner() {
  const isOffline = useSelector(selectIsOffline);
  const message = useSelector(state =>
    describeOfflineResults(selectSections(state)),
  );

  return isOffline && <OfflineBanner message={message} />;
}
