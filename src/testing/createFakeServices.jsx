import {createFakeApi} from '@huelark/core/testing/createFakeApi';
import {createFakeNetwork} from '@huelark/core/testing/createFakeNetwork';
import {createMemoryStorage} from '@huelark/core/testing/createMemoryStorage';
import {useImperativeHandle} from 'react';
import {View} from 'react-native';

/** A stand-in for a native view: its props are on the element with `testID`, and its ref is `methods`. */
function createFakeView(testID, methods) {
  function FakeView({ref, ...props}) {
    useImperativeHandle(ref, () => methods);
    return <View testID={testID} {...props} />;
  }
  return Object.assign(FakeView, methods);
}

/** `initialUrl` is the link that launches the app. */
export function createFakeLinks(initialUrl = null) {
  const listeners = new Set();
  return {
    getInitialUrl: jest.fn(async () => initialUrl),
    openInBrowser: jest.fn(async () => {}),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Delivers a link to the running app. */
    emitUrl: url => listeners.forEach(listener => listener(url)),
  };
}

/** Returns every platform service, each succeeding. Functions are Jest mocks. */
export function createFakeServices(api = createFakeApi()) {
  return {
    storage: createMemoryStorage(),
    network: createFakeNetwork(),
    Camera: createFakeView('camera', {
      takePhoto: jest.fn(async () => ({uri: 'file:///camera.jpg'})),
    }),
    permissions: {
      requestCamera: jest.fn(async () => 'granted'),
      openSettings: jest.fn(async () => {}),
    },
    photoLibrary: {
      pickPhoto: jest.fn(async () => ({uri: 'file:///library.jpg'})),
    },
    images: {
      compressPhoto: jest.fn(async () => ({
        uri: 'file:///compressed.jpg',
        width: 768,
        height: 1024,
      })),
    },
    files: {
      readPhoto: jest.fn(async () => ({uri: 'data:image/jpeg;base64,AAAA'})),
      deleteFile: jest.fn(async () => {}),
    },
    uploadPhoto: api.uploadPhoto,
    share: {shareLink: jest.fn(async () => {})},
    clipboard: {copyText: jest.fn()},
    WebView: createFakeView('web-view', {goBack: jest.fn()}),
    openSellerApp: jest.fn(async () => false),
    links: createFakeLinks(),
    haptics: {playImpact: jest.fn()},
    crashReporter: {recordError: jest.fn()},
    splashScreen: {hide: jest.fn()},
  };
}
