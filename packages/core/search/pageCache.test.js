import {
  MAX_CACHED_PAGE_COUNT,
  readCachedPages,
  writeCachedPages,
} from './pageCache.js';
import {selectIsOffline, selectSections} from './selectors.js';
import {nextPageRequested} from './slice.js';
import {startSearch} from '../history/thunks.js';
import {createFakeApi} from '../testing/createFakeApi.js';
import {createMemoryStorage} from '../testing/createMemoryStorage.js';
import {advanceTime, startTestStore} from '../testing/startTestStore.js';

async function createStorageAfterSearch() {
  const app = await startTestStore();
  await app.dispatchAction(startSearch({colors: ['#3366CC']}));
  app.stop();
  return app.services.storage;
}

async function restartWithUnreachableApi() {
  const api = createFakeApi();
  api.isReachable = false;
  return startTestStore({api, storage: await createStorageAfterSearch()});
}

test('shows the cached page without waiting for the network', async () => {
  const api = createFakeApi();
  api.handlers['/products'] = () => new Promise(() => {});

  const app = await startTestStore({
    api,
    storage: await createStorageAfterSearch(),
  });

  expect(app.selectState(selectSections)[0].products).toHaveLength(24);
});

test('reports offline while the cache stands in for a failed request', async () => {
  const app = await restartWithUnreachableApi();

  expect(app.selectState(selectIsOffline)).toBe(true);
});

test('recovers without user action once the API is reachable', async () => {
  const app = await restartWithUnreachableApi();

  app.api.isReachable = true;
  await advanceTime(2_000);

  expect(app.selectState(selectIsOffline)).toBe(false);
});

test('writes nothing to storage when a page is appended', async () => {
  const app = await startTestStore();
  await app.dispatchAction(startSearch({colors: ['#3366CC']}));
  const setItem = jest.spyOn(app.services.storage, 'setItem');

  await app.dispatchAction(nextPageRequested('#3366CC'));

  expect(setItem).not.toHaveBeenCalled();
});

test('evicts the oldest page past the limit', async () => {
  const storage = createMemoryStorage();
  const sectionKeys = Array.from(
    {length: MAX_CACHED_PAGE_COUNT + 1},
    (_, index) => `section-${index}`,
  );

  for (const sectionKey of sectionKeys) {
    await writeCachedPages(storage, [{sectionKey, products: []}]);
  }

  const pages = await readCachedPages(storage, sectionKeys);
  expect(pages.map(page => page.sectionKey)).toEqual(sectionKeys.slice(1));
});

test.each(['{"products": [', '{"products": [null]}', '7'])(
  'treats the corrupt page %s as a miss',
  async text => {
    const storage = createMemoryStorage({'huelark/cache/v1/pages/key': text});

    expect(await readCachedPages(storage, ['key'])).toEqual([]);
  },
);
