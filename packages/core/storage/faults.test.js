import {
  getStorageKey,
  STARTUP_TIMEOUT_MS,
  STORAGE_RETRY_DELAY_MS,
} from './saga.js';
import {selectHasStorageError, selectIsStoreReady} from './slice.js';
import {startSearch} from '../history/thunks.js';
import {selectProfiles} from '../profiles/slice.js';
import {saveProfile} from '../profiles/thunks.js';
import {createMemoryStorage} from '../testing/createMemoryStorage.js';
import {createProfile} from '../testing/factories.js';
import {advanceTime, startTestStore} from '../testing/startTestStore.js';

const PROFILES_KEY = getStorageKey('profiles');

const createProfilesText = (items, version = 1) =>
  JSON.stringify({version, state: {items}});

const STORED_TEXT = createProfilesText([createProfile({id: 'stored'})]);

const saveNewProfile = () => saveProfile(createProfile({id: 'new'}));

function createStorage(profilesText = STORED_TEXT) {
  return createMemoryStorage({[PROFILES_KEY]: profilesText});
}

function listStoredIds(storage) {
  const {state} = JSON.parse(storage.entries.get(PROFILES_KEY));
  return state.items.map(profile => profile.id).sort();
}

function delayReads(storage, delayMs) {
  const {getItem} = storage;
  storage.getItem = key =>
    new Promise(resolve => setTimeout(() => resolve(getItem(key)), delayMs));
  return storage;
}

function failCalls(storage, methodName) {
  return jest
    .spyOn(storage, methodName)
    .mockRejectedValue(new Error('I/O error'));
}

test('starts without waiting for a slow read', async () => {
  const app = await startTestStore({
    storage: delayReads(createStorage(), 60_000),
  });

  await advanceTime(STARTUP_TIMEOUT_MS);

  expect(app.selectState(selectIsStoreReady)).toBe(true);
});

test('merges a slow read with a profile saved meanwhile', async () => {
  const storage = delayReads(createStorage(), 60_000);
  const app = await startTestStore({storage});
  await app.dispatchAction(saveNewProfile());

  await advanceTime(60_000);

  expect(listStoredIds(storage)).toEqual(['new', 'stored']);
});

test('writes nothing while reads fail', async () => {
  const storage = createStorage();
  failCalls(storage, 'getItem');
  const app = await startTestStore({storage});

  await app.dispatchAction(saveNewProfile());
  await advanceTime(60_000);

  expect(storage.entries.get(PROFILES_KEY)).toBe(STORED_TEXT);
});

test('loads the profiles once reads succeed again', async () => {
  const storage = createStorage();
  const getItem = failCalls(storage, 'getItem');
  const app = await startTestStore({storage});

  getItem.mockRestore();
  await advanceTime(STORAGE_RETRY_DELAY_MS);

  expect(app.selectState(selectProfiles)).toMatchObject([{id: 'stored'}]);
});

test('never overwrites the state of a newer release', async () => {
  const newerText = createProfilesText([], 99);
  const storage = createStorage(newerText);
  const app = await startTestStore({storage});

  await app.dispatchAction(saveNewProfile());

  expect(storage.entries.get(PROFILES_KEY)).toBe(newerText);
});

test('keeps a copy of unreadable text before replacing it', async () => {
  const storage = createStorage('{"version": 1, "sta');

  await startTestStore({storage});

  expect(storage.entries.get(`${PROFILES_KEY}/corrupt`)).toBe(
    '{"version": 1, "sta',
  );
});

test('keeps the intact profiles beside a corrupt one', async () => {
  const storage = createStorage(
    createProfilesText([null, createProfile({id: 'intact'}), {id: 'partial'}]),
  );

  const app = await startTestStore({storage});

  expect(app.selectState(selectProfiles)).toMatchObject([{id: 'intact'}]);
});

test('reports a failed write', async () => {
  const app = await startTestStore();
  failCalls(app.services.storage, 'setItem');

  await app.dispatchAction(saveNewProfile());

  expect(app.selectState(selectHasStorageError)).toBe(true);
});

test('saves a profile once writes succeed again', async () => {
  const app = await startTestStore();
  const setItem = failCalls(app.services.storage, 'setItem');
  await app.dispatchAction(saveNewProfile());

  setItem.mockRestore();
  await advanceTime(STORAGE_RETRY_DELAY_MS);

  expect(listStoredIds(app.services.storage)).toEqual(['new']);
});

test('evicts the page cache to save a profile on a full device', async () => {
  const storage = createMemoryStorage();
  const app = await startTestStore({storage});
  await app.dispatchAction(startSearch({colors: ['#3366CC']}));
  const {setItem} = storage;
  const hasCachedPages = () =>
    [...storage.entries.keys()].some(key => key.includes('/cache/'));
  storage.setItem = (key, value) =>
    hasCachedPages()
      ? Promise.reject(new Error('Disk full'))
      : setItem(key, value);

  await app.dispatchAction(saveNewProfile());

  expect(listStoredIds(storage)).toEqual(['new']);
});
