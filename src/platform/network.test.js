import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';

import {createNetwork} from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %p as isOnline %p', (isConnected, isOnline) => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({
    isConnected,
    isInternetReachable: false,
  });

  expect(listener).toHaveBeenCalledWith(isOnline);
});

test('refreshes when the app returns to the foreground', () => {
  createNetwork().subscribe(jest.fn());

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('removes both subscriptions', () => {
  createNetwork().subscribe(jest.fn())();

  expect(NetInfo.addEventListener.mock.results[0].value).toHaveBeenCalled();
  expect(
    AppState.addEventListener.mock.results[0].value.remove,
  ).toHaveBeenCalled();
});
