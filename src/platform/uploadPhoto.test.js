/* eslint-disable @react-native/no-deep-imports -- These modules have no public export. */
// Uses React Native's FormData and XMLHttpRequest, because Node's FormData
// accepts parts that a phone rejects.
import convertRequestBody from 'react-native/Libraries/Network/convertRequestBody';
import ReactNativeFormData from 'react-native/Libraries/Network/FormData';
import RCTNetworking from 'react-native/Libraries/Network/RCTNetworking';
import ReactNativeXMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

import {uploadPhoto} from './uploadPhoto';

jest.mock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: {
    sendRequest: jest.fn(),
    abortRequest: jest.fn(),
    addListener: jest.fn(() => ({remove() {}})),
  },
}));

const REQUEST_ID = 7;
const PHOTO_URI = 'data:image/jpeg;base64,cGhvdG8=';

function startUpload(options) {
  const response = uploadPhoto({
    url: 'https://huelark.example/analysis',
    photo: {uri: PHOTO_URI},
    headers: {},
    signal: new AbortController().signal,
    onProgress() {},
    ...options,
  });
  const [, , , , body, , , , onRequestCreated] =
    RCTNetworking.sendRequest.mock.lastCall;
  onRequestCreated(REQUEST_ID);
  return {response, nativeBody: convertRequestBody(body)};
}

function emitNativeEvent(eventName, ...values) {
  const [, listener] = RCTNetworking.addListener.mock.calls.find(
    ([name]) => name === eventName,
  );
  listener([REQUEST_ID, ...values]);
}

beforeEach(() => {
  jest.clearAllMocks();
  global.FormData = ReactNativeFormData;
  global.XMLHttpRequest = ReactNativeXMLHttpRequest;
});

test('sends the photo as a JPEG file part named photo', () => {
  const {nativeBody} = startUpload();

  expect(nativeBody.formData).toMatchObject([
    {
      uri: PHOTO_URI,
      headers: {
        'content-disposition': 'form-data; name="photo"; filename="photo.jpg"',
        'content-type': 'image/jpeg',
      },
    },
  ]);
});

test('reports upload progress as a fraction', () => {
  const onProgress = jest.fn();
  startUpload({onProgress});

  emitNativeEvent('didSendNetworkData', 50, 200);

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('resolves with the status, body and Retry-After header', async () => {
  const {response} = startUpload();

  emitNativeEvent('didReceiveNetworkResponse', 429, {'Retry-After': '30'});
  emitNativeEvent('didReceiveNetworkData', '{"code":"rate_limited"}');
  emitNativeEvent('didCompleteNetworkResponse', '', false);

  expect(await response).toEqual({
    status: 429,
    body: '{"code":"rate_limited"}',
    retryAfter: '30',
  });
});

test.each([
  ['fails', false],
  ['times out', true],
])('rejects when the native request %s', async (_description, didTimeOut) => {
  const {response} = startUpload();

  emitNativeEvent('didCompleteNetworkResponse', 'Connection lost', didTimeOut);

  await expect(response).rejects.toThrow('Upload');
});

test('cancels the native request on abort', async () => {
  const controller = new AbortController();
  const {response} = startUpload({signal: controller.signal});

  controller.abort();

  await expect(response).rejects.toThrow('aborted');
  expect(RCTNetworking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});
