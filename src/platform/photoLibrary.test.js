import {File, Paths} from 'expo-file-system';
import {NativeModules, Platform} from 'react-native';

const launchImageLibrary = jest.fn();
NativeModules.ImagePicker = {launchImageLibrary};

// The library reads its native module when it loads.
const {pickPhoto} = require('./photoLibrary');

function setNativeResult(result) {
  launchImageLibrary.mockImplementation((_options, callback) =>
    callback(result),
  );
}

test('returns the URI of the picked copy', async () => {
  setNativeResult({
    assets: [{uri: 'file:///tmp/a.jpg', width: 3024, height: 4032}],
  });

  expect(await pickPhoto()).toEqual({uri: 'file:///tmp/a.jpg'});
});

test('returns null when canceled', async () => {
  setNativeResult({didCancel: true});

  expect(await pickPhoto()).toBeNull();
});

test('does not request the extra data that needs library permission', async () => {
  setNativeResult({didCancel: true});

  await pickPhoto();

  expect(launchImageLibrary.mock.lastCall[0].includeExtra).toBe(false);
});

test('requests HEIC conversion on iOS only', async () => {
  setNativeResult({didCancel: true});

  await pickPhoto();

  expect(launchImageLibrary.mock.lastCall[0].assetRepresentationMode).toBe(
    Platform.OS === 'ios' ? 'compatible' : 'current',
  );
});

test.each([
  ['permission', 'permission_denied'],
  ['others', 'pick_failed'],
])('rejects errorCode %s with code %s', async (errorCode, code) => {
  setNativeResult({errorCode});

  await expect(pickPhoto()).rejects.toMatchObject({code});
});

test('rejects an undecodable photo and deletes its copy', async () => {
  const file = new File(Paths.cache, 'corrupt.jpg');
  file.write('corrupt');
  setNativeResult({assets: [{uri: file.uri, width: -1, height: -1}]});

  await expect(pickPhoto()).rejects.toMatchObject({code: 'pick_failed'});
  expect(file.exists).toBe(false);
});
