import {combineSlices, configureStore} from '@reduxjs/toolkit';
import createSagaMiddleware from 'redux-saga';

import {runSagas} from './rootSaga.js';
import {analysisSlice} from '../analysis/slice.js';
import {createApiClient} from '../api/client.js';
import {connectivitySlice} from '../connectivity/slice.js';
import {feedbackSlice} from '../feedback/slice.js';
import {historySlice} from '../history/slice.js';
import {installSlice, selectInstallId} from '../install/slice.js';
import {profilesSlice} from '../profiles/slice.js';
import {searchSlice} from '../search/slice.js';
import {filterOptionsSlice} from '../settings/filterOptionsSlice.js';
import {settingsSlice} from '../settings/slice.js';
import {storageSlice} from '../storage/slice.js';

const rootReducer = combineSlices(
  analysisSlice,
  connectivitySlice,
  feedbackSlice,
  filterOptionsSlice,
  historySlice,
  installSlice,
  profilesSlice,
  searchSlice,
  settingsSlice,
  storageSlice,
);

/**
 * Creates the store and starts its sagas. `stop` cancels them.
 *
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {object} options.services The platform services listed in this package's README.
 * @param {(request: Request) => Promise<Response>} [options.fetch]
 */
export function createAppStore({
  apiUrl,
  services,
  fetch = request => globalThis.fetch(request),
}) {
  const api = createApiClient({
    apiUrl,
    fetch,
    uploadPhoto: services.uploadPhoto,
    getInstallId: () => selectInstallId(store.getState()),
  });
  const sagaMiddleware = createSagaMiddleware({context: {api, services}});
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      // Both development checks walk every cached product on each action.
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: false,
      }).concat(sagaMiddleware),
  });
  const rootTask = sagaMiddleware.run(runSagas);

  return {store, stop: () => rootTask.cancel()};
}
