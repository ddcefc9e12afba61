import {createFakeApi} from './createFakeApi.js';
import {createFakeNetwork} from './createFakeNetwork.js';
import {createMemoryStorage} from './createMemoryStorage.js';
import {createAppStore} from '../store/createAppStore.js';

const stopFunctions = [];

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  stopFunctions.splice(0).forEach(stop => stop());
  jest.useRealTimers();
});

/** Advances the fake clock by `durationMs` and runs every promise that this resolves. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Starts the real store and sagas on in-memory services and a fake clock. */
export async function startTestStore({
  api = createFakeApi(),
  storage = createMemoryStorage(),
  network = createFakeNetwork(),
} = {}) {
  const services = {
    storage,
    network,
    uploadPhoto: api.uploadPhoto,
    images: {compressPhoto: jest.fn(async () => ({uri: 'file:///small.jpg'}))},
    files: {
      readPhoto: jest.fn(async () => ({uri: 'data:image/jpeg;base64,AAAA'})),
      deleteFile: jest.fn(async () => {}),
    },
    crashReporter: {recordError: jest.fn()},
  };
  const {store, stop} = createAppStore({
    apiUrl: 'https://api.example',
    services,
    fetch: api.fetch,
  });
  stopFunctions.push(stop);
  await advanceTime();

  return {
    api,
    services,
    stop,
    selectState: (selector, ...parameters) =>
      selector(store.getState(), ...parameters),
    async dispatchAction(action) {
      const result = store.dispatch(action);
      await advanceTime();
      return result;
    },
  };
}
