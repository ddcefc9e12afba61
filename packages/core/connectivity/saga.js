import {getContext, put, select} from 'redux-saga/effects';

import {
  networkConnected,
  networkDisconnected,
  selectIsOnline,
} from './slice.js';
import {takeEveryEvent} from '../store/effects.js';

// The network service also reports changes, such as Wi-Fi to cellular, that keep the state.
function* updateConnectivity(isOnline) {
  if (isOnline !== (yield select(selectIsOnline))) {
    yield put(isOnline ? networkConnected() : networkDisconnected());
  }
}

export function* watchConnectivity() {
  const {network} = yield getContext('services');
  yield takeEveryEvent(network.subscribe, updateConnectivity);
}
