import {
  all,
  call,
  delay,
  fork,
  getContext,
  join,
  put,
  race,
  select,
  take,
} from 'redux-saga/effects';

import {STORED_FORMATS} from './formats.js';
import {deserializeState, serializeState} from './serialization.js';
import {
  storageFailed,
  storageRecovered,
  storeBecameReady,
  storedStateChanged,
  storedStateLoaded,
} from './slice.js';
import {clearPageCache} from '../search/pageCache.js';
import {reportError, takeEveryEvent} from '../store/effects.js';

/** How long start-up waits for storage. A later read is merged into the running app. */
export const STARTUP_TIMEOUT_MS = 3_000;
export const STORAGE_RETRY_DELAY_MS = 5_000;

export function getStorageKey(sliceName) {
  return `huelark/state/${sliceName}`;
}

/** Runs a storage operation until it succeeds. The user sees a notice while it fails. */
function* retryUntilSuccess(sliceName, operation) {
  for (let attemptIndex = 0; ; attemptIndex += 1) {
    try {
      const result = yield call(operation);
      if (attemptIndex > 0) {
        yield put(storageRecovered(sliceName));
      }
      return result;
    } catch (error) {
      if (attemptIndex === 0) {
        yield call(reportError, error);
        yield put(storageFailed(sliceName));
      }
      yield delay(STORAGE_RETRY_DELAY_MS);
    }
  }
}

// On a full device, the page cache gives up its space to the user's own data.
function writeWithEviction(storage, key, text) {
  return storage.setItem(key, text).catch(async () => {
    await clearPageCache(storage);
    await storage.setItem(key, text);
  });
}

function createSliceStorage(storage, sliceName) {
  const format = STORED_FORMATS[sliceName];
  const key = getStorageKey(sliceName);
  let storedText = null;

  return {
    async readState() {
      storedText = await storage.getItem(key);
      if (storedText === null) {
        return undefined;
      }
      const {state, isCorrupt} = deserializeState(format, storedText);
      if (isCorrupt) {
        await writeWithEviction(storage, `${key}/corrupt`, storedText);
      }
      return state;
    },

    async writeState(state) {
      const text = serializeState(format, state);
      if (text === storedText) {
        return;
      }
      await writeWithEviction(storage, key, text);
      storedText = text;
    },
  };
}

function* loadSlice(sliceName, sliceStorage) {
  const state = yield call(
    retryUntilSuccess,
    sliceName,
    sliceStorage.readState,
  );
  yield put(storedStateLoaded({[sliceName]: state}));
}

// State adopted from another tab is not written back: that would restore what the other tab
// deleted, and make two tabs alternate forever.
function* waitForLocalChange(selectSlice, savedState) {
  let cleanState = savedState;
  while ((yield select(selectSlice)) === cleanState) {
    if (storedStateChanged.match(yield take('*'))) {
      cleanState = yield select(selectSlice);
    }
  }
}

function* saveSliceChanges(sliceName, sliceStorage) {
  const selectSlice = state => state[sliceName];
  let savedState;
  for (;;) {
    yield call(waitForLocalChange, selectSlice, savedState);
    savedState = yield call(
      retryUntilSuccess,
      sliceName,
      function* saveSlice() {
        const state = yield select(selectSlice);
        yield call(sliceStorage.writeState, state);
        return state;
      },
    );
  }
}

function* reloadSlice(sliceName, sliceStorage) {
  const state = yield call(
    retryUntilSuccess,
    sliceName,
    sliceStorage.readState,
  );
  yield put(storedStateChanged({[sliceName]: state}));
}

// Nothing is written until the read has succeeded, so defaults never replace stored state.
function* synchronizeSlice(storage, sliceName, sliceStorage, loadTask) {
  yield join(loadTask);
  yield fork(saveSliceChanges, sliceName, sliceStorage);
  if (storage.subscribe) {
    yield takeEveryEvent(
      listener => storage.subscribe(getStorageKey(sliceName), listener),
      () => reloadSlice(sliceName, sliceStorage),
    );
  }
}

export function* persistState() {
  const {storage} = yield getContext('services');
  const loadTasks = [];
  for (const sliceName of Object.keys(STORED_FORMATS)) {
    const sliceStorage = createSliceStorage(storage, sliceName);
    const loadTask = yield fork(loadSlice, sliceName, sliceStorage);
    yield fork(synchronizeSlice, storage, sliceName, sliceStorage, loadTask);
    loadTasks.push(loadTask);
  }

  yield race([
    all(loadTasks.map(task => join(task))),
    delay(STARTUP_TIMEOUT_MS),
  ]);
  yield put(storeBecameReady());
}
