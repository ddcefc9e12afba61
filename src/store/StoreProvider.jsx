import {createAppStore} from '@huelark/core/store/createAppStore';
import {useEffect, useState} from 'react';
import {Provider} from 'react-redux';

import StoredStateGate from './StoredStateGate';
import {useConfig} from '../services/ConfigContext';
import {useServices} from '../services/ServicesContext';

/** Runs core's store and sagas for as long as it is mounted. */
export default function StoreProvider({children}) {
  const services = useServices();
  const {apiUrl} = useConfig();
  const [store, setStore] = useState(null);

  useEffect(() => {
    const appStore = createAppStore({apiUrl, services});
    setStore(appStore.store);
    return appStore.stop;
  }, [apiUrl, services]);

  return (
    store && (
      <Provider store={store}>
        <StoredStateGate>{children}</StoredStateGate>
      </Provider>
    )
  );
}
