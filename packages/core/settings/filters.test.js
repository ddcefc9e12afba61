import {filterOptionsRequested} from './filterOptionsSlice.js';
import {FILTER_OPTIONS_MAX_AGE_MS} from './saga.js';
import {selectCategoryToggles, selectRetailerToggles} from './selectors.js';
import {chooseDepartment, toggleCategory, toggleRetailer} from './thunks.js';
import {startSearch} from '../history/thunks.js';
import {selectCategoryChips} from '../search/selectors.js';
import {chooseCategory} from '../search/thunks.js';
import {createJsonResponse, RETAILERS} from '../testing/createFakeApi.js';
import {advanceTime, startTestStore} from '../testing/startTestStore.js';

async function startWithSearch() {
  const app = await startTestStore();
  await app.dispatchAction(startSearch({colors: ['#3366CC']}));
  return app;
}

function getLastQuery(app) {
  return app.api.getRequests('/products').at(-1).query;
}

function replaceRetailers(app, retailers) {
  app.api.handlers['/retailers'] = () => createJsonResponse({retailers});
  return app.dispatchAction(filterOptionsRequested());
}

test('reloads the current search without a disabled retailer', async () => {
  const app = await startWithSearch();

  await app.dispatchAction(toggleRetailer('northgate'));

  expect(getLastQuery(app).retailers).toBe('lacquer-room');
});

test('refuses to disable the last enabled category', async () => {
  const app = await startWithSearch();
  await app.dispatchAction(toggleCategory('clothing'));

  const isToggled = await app.dispatchAction(toggleCategory('nail_polish'));

  expect([isToggled, getLastQuery(app).categories]).toEqual([
    false,
    'nail_polish',
  ]);
});

test('enables a retailer that appears later', async () => {
  const app = await startWithSearch();
  await app.dispatchAction(toggleRetailer('northgate'));

  await replaceRetailers(app, [...RETAILERS, {slug: 'new', name: 'New'}]);

  expect(getLastQuery(app).retailers).toBe('lacquer-room,new');
});

test('searches every retailer when the only enabled one is removed', async () => {
  const app = await startWithSearch();
  await app.dispatchAction(toggleRetailer('lacquer-room'));
  await replaceRetailers(app, [RETAILERS[1]]);

  await app.dispatchAction(startSearch({colors: ['#CC9933']}));

  expect(getLastQuery(app).retailers).toBeUndefined();
});

test('narrows the current search to a category chip', async () => {
  const app = await startWithSearch();

  await app.dispatchAction(chooseCategory('clothing'));

  expect(getLastQuery(app).categories).toBe('clothing');
});

test('offers no category chip when one category is enabled', async () => {
  const app = await startWithSearch();
  const [, ...otherCategories] = app.selectState(selectCategoryToggles);

  for (const {slug} of otherCategories) {
    await app.dispatchAction(toggleCategory(slug));
  }

  expect(app.selectState(selectCategoryChips)).toEqual([]);
});

test('does not carry a category chip to the next search', async () => {
  const app = await startWithSearch();
  await app.dispatchAction(chooseCategory('clothing'));

  await app.dispatchAction(startSearch({colors: ['#CC9933']}));

  expect(getLastQuery(app).categories).toBeUndefined();
});

test('carries the department to the next search', async () => {
  const app = await startWithSearch();
  await app.dispatchAction(chooseDepartment('men'));

  await app.dispatchAction(startSearch({colors: ['#CC9933']}));

  expect(getLastQuery(app).department).toBe('men');
});

test('reloads expired filter options with the next search', async () => {
  const app = await startWithSearch();
  await advanceTime(FILTER_OPTIONS_MAX_AGE_MS + 1);

  await app.dispatchAction(startSearch({colors: ['#CC9933']}));

  expect(app.api.getRequests('/retailers')).toHaveLength(2);
});

test('does not reload fresh filter options with a search', async () => {
  const app = await startWithSearch();

  expect(app.api.getRequests('/retailers')).toHaveLength(1);
});

test('keeps the filter options when a reply has no list', async () => {
  const app = await startWithSearch();

  await replaceRetailers(app, undefined);

  expect(app.selectState(selectRetailerToggles)).toMatchObject(RETAILERS);
});
