import {selectIsOnline} from '@huelark/core/connectivity/slice';
import {
  filterOptionsRequested,
  selectFilterOptionsStatus,
} from '@huelark/core/settings/filterOptionsSlice';
import {
  getMissingOptionsCause,
  MISSING_OPTIONS_TEXT,
} from '@huelark/core/settings/text';
import {CloudOff, Store, WifiOff} from 'lucide-react';
import {useDispatch, useSelector} from 'react-redux';

import SwitchList from './SwitchList';
import Button from '../../components/Button';
import Notice from '../../components/Notice';

const ICONS = {empty: Store, offline: WifiOff, failed: CloudOff};

/** Stands in for the list of stores, and says why there is none. */
export default function MissingOptions() {
  const dispatch = useDispatch();
  const status = useSelector(selectFilterOptionsStatus);
  const cause = getMissingOptionsCause(status, useSelector(selectIsOnline));

  if (cause === 'loading') {
    return <SwitchList isLoading />;
  }

  return (
    <Notice icon={ICONS[cause]} {...MISSING_OPTIONS_TEXT[cause]}>
      {cause === 'failed' && (
        <Button
          onClick={() => dispatch(filterOptionsRequested())}
          variant="text">
          Retry
        </Button>
      )}
    </Notice>
  );
}
