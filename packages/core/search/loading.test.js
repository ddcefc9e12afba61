import {SECTION_MAX_AGE_MS} from './saga.js';
import {selectSearchErrorCode, selectSections} from './selectors.js';
import {MAX_SECTIONS_IN_MEMORY, refreshRequested} from './slice.js';
import {REQUEST_TIMEOUT_MS} from '../api/effects.js';
import {historyStepped} from '../history/slice.js';
import {startSearch} from '../history/thunks.js';
import {createFakeApi, createJsonResponse} from '../testing/createFakeApi.js';
import {advanceTime, startTestStore} from '../testing/startTestStore.js';

const searchBlue = () => startSearch({colors: ['#3366CC']});
const searchGold = () => startSearch({colors: ['#CC9933']});

test('loads every color of a palette with one request', async () => {
  const app = await startTestStore();

  await app.dispatchAction(startSearch({colors: ['#3366CC', '#CC9933']}));

  expect(app.api.getRequests('/products').map(({query}) => query)).toEqual([
    {colors: '3366CC,CC9933', page: '1', limit: '24'},
  ]);
});

test('sends the install id', async () => {
  const app = await startTestStore();

  await app.dispatchAction(searchBlue());

  const [{headers}] = app.api.getRequests('/products');
  expect(headers.get('X-Install-Id')).toMatch(/^[\w-]{21}$/);
});

test('steps back from memory without a request', async () => {
  const app = await startTestStore();
  await app.dispatchAction(searchBlue());
  await app.dispatchAction(searchGold());

  await app.dispatchAction(historyStepped(-1));

  expect(app.selectState(selectSections)[0].products).toHaveLength(24);
  expect(app.api.getRequests('/products')).toHaveLength(2);
});

test('revalidates a section past its maximum age', async () => {
  const app = await startTestStore();
  await app.dispatchAction(searchBlue());
  await app.dispatchAction(searchGold());
  await advanceTime(SECTION_MAX_AGE_MS + 1);

  await app.dispatchAction(historyStepped(-1));

  expect(app.api.getRequests('/products')).toHaveLength(3);
});

test('ignores a slow reply to an earlier search', async () => {
  const api = createFakeApi();
  const handleProducts = api.handlers['/products'];
  let sendSlowReply;
  api.handlers['/products'] = request =>
    new Promise(resolve => {
      sendSlowReply = () => resolve(handleProducts(request));
    });
  const app = await startTestStore({api});
  await app.dispatchAction(searchBlue());
  api.handlers['/products'] = handleProducts;
  await app.dispatchAction(searchGold());

  sendSlowReply();
  await advanceTime();

  expect(app.selectState(selectSections)[0].products[0].colorHex).toBe(
    '#CC9933',
  );
});

test('reports a failure, not an empty section, when nothing is cached', async () => {
  const app = await startTestStore();
  app.api.isReachable = false;

  await app.dispatchAction(searchBlue());

  expect(app.selectState(selectSections)[0].status).toBe('failed');
});

test('times out a request that gets no reply', async () => {
  const app = await startTestStore();
  app.api.handlers['/products'] = () => new Promise(() => {});
  await app.dispatchAction(searchBlue());

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(app.selectState(selectSearchErrorCode)).toBe('timeout');
});

test('reports an HTML page with status 200 as an invalid response', async () => {
  const app = await startTestStore();
  app.api.handlers['/products'] = () => new Response('<html>Sign in</html>');

  await app.dispatchAction(searchBlue());

  expect(app.selectState(selectSearchErrorCode)).toBe('invalid_response');
});

test('retries at once on request', async () => {
  const app = await startTestStore();
  app.api.isReachable = false;
  await app.dispatchAction(searchBlue());
  app.api.isReachable = true;

  await app.dispatchAction(refreshRequested());

  expect(app.selectState(selectSections)[0].status).toBe('ready');
});

test('waits for Retry-After before retrying a rate-limited search', async () => {
  const app = await startTestStore();
  app.api.handlers['/products'] = () =>
    createJsonResponse(
      {code: 'rate_limited'},
      {status: 429, headers: {'Retry-After': '20'}},
    );
  await app.dispatchAction(searchBlue());

  await advanceTime(19_999);
  const earlyRequestCount = app.api.getRequests('/products').length;
  await advanceTime(1);

  expect([earlyRequestCount, app.api.getRequests('/products').length]).toEqual([
    1, 2,
  ]);
});

test('reports JSON without sections as an invalid response', async () => {
  const app = await startTestStore();
  app.api.handlers['/products'] = () => createJsonResponse({status: 'ok'});

  await app.dispatchAction(searchBlue());

  expect(app.selectState(selectSearchErrorCode)).toBe('invalid_response');
});

test('does not evict a section of the current search', async () => {
  const app = await startTestStore({api: createFakeApi({productCount: 1})});
  const colors = Array.from(
    {length: MAX_SECTIONS_IN_MEMORY},
    (_, index) => `#${100_000 + index}`,
  );
  await app.dispatchAction(startSearch({colors}));

  await app.dispatchAction(startSearch({colors: [colors[0], '#3366CC']}));

  expect(app.selectState(selectSections)[0].status).toBe('ready');
});
