import {
  filterOptionsRequested,
  selectFilterOptionsStatus,
} from '@huelark/core/settings/filterOptionsSlice';
import {
  getMissingOptionsCause,
  MISSING_OPTIONS_TEXT,
} from '@huelark/core/settings/text';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useDispatch, useSelector} from 'react-redux';

import RetailerListSkeleton from './RetailerListSkeleton';
import Notice from '../../components/Notice';

const NOTICE_PROPS = {
  empty: {icon: Store},
  offline: {icon: WifiOff},
  failed: {icon: CloudOff, actionLabel: 'Retry'},
};

/** Stands in for the list of stores while there is none, and says why. */
export default function MissingOptions({isOnline}) {
  const dispatch = useDispatch();
  const status = useSelector(selectFilterOptionsStatus);
  const cause = getMissingOptionsCause(status, isOnline);

  if (cause === 'loading') {
    return <RetailerListSkeleton />;
  }
  return (
    <Notice
      {...MISSING_OPTIONS_TEXT[cause]}
      {...NOTICE_PROPS[cause]}
      onAction={() => dispatch(filterOptionsRequested())}
    />
  );
}
