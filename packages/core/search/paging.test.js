import {selectSections} from './selectors.js';
import {nextPageRequested, refreshRequested} from './slice.js';
import {historyCleared} from '../history/slice.js';
import {startSearch} from '../history/thunks.js';
import {createFakeApi, createJsonResponse} from '../testing/createFakeApi.js';
import {advanceTime, startTestStore} from '../testing/startTestStore.js';

const selectProductCounts = state =>
  selectSections(state).map(section => section.products.length);

async function startWithPalette(options) {
  const app = await startTestStore(options);
  await app.dispatchAction(startSearch({colors: ['#3366CC', '#CC9933']}));
  return app;
}

test('appends a page to the requested section only', async () => {
  const app = await startWithPalette();

  await app.dispatchAction(nextPageRequested('#CC9933'));

  expect(app.selectState(selectProductCounts)).toEqual([24, 48]);
});

test('requests a page once while it is loading', async () => {
  const app = await startWithPalette();
  app.api.handlers['/products'] = () => new Promise(() => {});

  await app.dispatchAction(nextPageRequested('#3366CC'));
  await app.dispatchAction(nextPageRequested('#3366CC'));

  expect(app.api.getRequests('/products')).toHaveLength(2);
});

test('requests nothing after the last page', async () => {
  const app = await startWithPalette({api: createFakeApi({productCount: 24})});

  await app.dispatchAction(nextPageRequested('#3366CC'));

  expect(app.api.getRequests('/products')).toHaveLength(1);
});

test('keeps later pages when a refresh returns the same first page', async () => {
  const app = await startWithPalette();
  await app.dispatchAction(nextPageRequested('#3366CC'));

  await app.dispatchAction(refreshRequested());

  expect(app.selectState(selectProductCounts)).toEqual([48, 24]);
});

test('drops later pages when a refresh returns fewer products', async () => {
  const app = await startWithPalette();
  await app.dispatchAction(nextPageRequested('#3366CC'));
  Object.assign(app.api.handlers, createFakeApi({productCount: 10}).handlers);

  await app.dispatchAction(refreshRequested());

  expect(app.selectState(selectProductCounts)).toEqual([10, 10]);
});

test('offers the next page when a refresh finds that the section has grown', async () => {
  const app = await startWithPalette({api: createFakeApi({productCount: 24})});
  Object.assign(app.api.handlers, createFakeApi({productCount: 30}).handlers);

  await app.dispatchAction(refreshRequested());

  expect(app.selectState(selectSections)[0].hasMore).toBe(true);
});

test('loads a failed page when the network returns', async () => {
  const app = await startWithPalette();
  app.api.isReachable = false;
  app.services.network.setIsOnline(false);
  await app.dispatchAction(nextPageRequested('#3366CC'));

  app.api.isReachable = true;
  app.services.network.setIsOnline(true);
  await advanceTime();

  expect(app.selectState(selectProductCounts)).toEqual([48, 24]);
});

test('keeps searching after a page is requested without a search', async () => {
  const app = await startWithPalette();
  await app.dispatchAction(historyCleared());
  await app.dispatchAction(nextPageRequested('#3366CC'));

  await app.dispatchAction(startSearch({colors: ['#1A2B3C']}));

  expect(app.selectState(selectProductCounts)).toEqual([24]);
});

test('reports the error code of a rate-limited page', async () => {
  const app = await startWithPalette();
  app.api.handlers['/products'] = () =>
    createJsonResponse({code: 'rate_limited'}, {status: 429});

  await app.dispatchAction(nextPageRequested('#3366CC'));

  expect(app.selectState(selectSections)[0].pagingErrorCode).toBe(
    'rate_limited',
  );
});
