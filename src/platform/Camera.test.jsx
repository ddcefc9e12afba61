// Runs VisionCamera's own component and hooks against mocks of its native objects.
import {act, render, waitFor} from '@testing-library/react-native';
import {createRef} from 'react';
import {AppState} from 'react-native';
import {VisionCamera} from 'react-native-vision-camera';

import Camera from './Camera';

jest.mock('react-native-nitro-modules', () => {
  const cameraFactory = {
    createDeviceFactory: async () => ({addOnCameraDevicesChangedListener() {}}),
  };
  return {
    NitroModules: {createHybridObject: () => cameraFactory},
    callback: listener => listener,
    getHostComponent: name => name,
  };
});

const createListenerMethod = () => jest.fn(() => ({remove() {}}));

let session;
let photoOutput;

beforeEach(() => {
  AppState.currentState = 'active';
  photoOutput = {
    capturePhotoToFile: jest.fn(async () => ({
      filePath: '/cache/VisionCamera_1.jpg',
    })),
  };
  session = {
    configure: jest.fn(async () => [{configure: async () => {}}]),
    start: jest.fn(),
    stop: jest.fn(),
    addOnStartedListener: createListenerMethod(),
    addOnErrorListener: createListenerMethod(),
  };
  Object.assign(VisionCamera, {
    createCameraSession: async () => session,
    createPhotoOutput: () => photoOutput,
    createPreviewOutput: () => ({}),
    createOrientationManager: () => ({
      startOrientationUpdates() {},
      stopOrientationUpdates() {},
    }),
  });
});

async function renderStartedCamera(props) {
  render(<Camera facing="front" isActive {...props} />);
  await waitFor(() => expect(session.start).toHaveBeenCalled());
}

test('configures the camera that faces the requested way', async () => {
  await renderStartedCamera({facing: 'back'});

  expect(session.configure.mock.lastCall[0]).toMatchObject([{input: 'back'}]);
});

test('calls onReady when the session has started', async () => {
  const onReady = jest.fn();
  await renderStartedCamera({onReady});

  session.addOnStartedListener.mock.lastCall[0]();

  expect(onReady).toHaveBeenCalledTimes(1);
});

test('returns a photo as a file URI', async () => {
  const ref = createRef();
  await renderStartedCamera({ref});

  expect(await ref.current.takePhoto()).toEqual({
    uri: 'file:///cache/VisionCamera_1.jpg',
  });
});

test('stops the session in the background', async () => {
  await renderStartedCamera();
  session.stop.mockClear();

  AppState.currentState = 'background';
  await act(async () =>
    AppState.addEventListener.mock.lastCall[1]('background'),
  );

  expect(session.stop).toHaveBeenCalledTimes(1);
});

test('calls onError when the device has no such camera', async () => {
  const error = new Error('No camera');
  const onError = jest.fn();
  session.configure.mockRejectedValueOnce(error);

  render(<Camera facing="front" isActive onError={onError} />);

  await waitFor(() => expect(onError).toHaveBeenCalledWith(error));
});
