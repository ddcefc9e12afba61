import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

export function createNetwork() {
  // The default reachability test polls a Google host, whose result does not
  // apply to the API. A failed API request detects an unusable connection.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {subscribe};
}

function subscribe(listener) {
  // `isConnected` is null until the first native report.
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({isConnected}) =>
    listener(isConnected !== false),
  );
  // iOS delivers no network changes to an app in the background.
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      NetInfo.refresh();
    }
  });

  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}
