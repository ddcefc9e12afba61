import {Platform} from 'react-native';
import {request, RESULTS} from 'react-native-permissions';

import {requestCamera} from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test("requests this platform's camera permission", async () => {
  await requestCamera();

  expect(request).toHaveBeenCalledWith(`${Platform.OS}.permission.CAMERA`);
});

test.each([
  [RESULTS.GRANTED, 'granted'],
  [RESULTS.DENIED, 'denied'],
  [RESULTS.BLOCKED, 'denied'],
  [RESULTS.UNAVAILABLE, 'unavailable'],
])('maps the result %s to %s', async (result, expected) => {
  request.mockResolvedValueOnce(result);

  expect(await requestCamera()).toBe(expected);
});
