import {selectIsStoreReady} from '@huelark/core/storage/slice';
import {useEffect} from 'react';
import {useSelector} from 'react-redux';

import {useServices} from '../services/ServicesContext';

/** Keeps the splash screen visible until stored state has loaded. */
export default function StoredStateGate({children}) {
  const {splashScreen} = useServices();
  const isReady = useSelector(selectIsStoreReady);

  useEffect(() => {
    if (isReady) {
      splashScreen.hide();
    }
  }, [isReady, splashScreen]);

  return isReady ? children : null;
}
