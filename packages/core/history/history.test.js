import fc from 'fast-check';

import {
  groupEntriesByDay,
  selectCurrentSearch,
  selectSearches,
} from './selectors.js';
import {
  historyCleared,
  historySlice,
  historyStepped,
  searchAppended,
  searchStarted,
} from './slice.js';
import {openSharedColors, reopenSearch, startSearch} from './thunks.js';
import {startTestStore} from '../testing/startTestStore.js';

const selectFirstColors = state =>
  selectSearches(state).map(search => search.colors[0]);

async function startWithSearches(...colors) {
  const app = await startTestStore();
  for (const hex of colors) {
    await app.dispatchAction(startSearch({colors: [hex]}));
  }
  return app;
}

function reduceActions(actions) {
  return actions.reduce(historySlice.reducer, historySlice.getInitialState());
}

test('drops forward entries after a new search', async () => {
  const app = await startWithSearches('#AA0000', '#BB0000', '#CC0000');
  await app.dispatchAction(historyStepped(-1));

  await app.dispatchAction(startSearch({colors: ['#DD0000']}));

  expect(app.selectState(selectFirstColors)).toEqual([
    '#AA0000',
    '#BB0000',
    '#DD0000',
  ]);
});

test.each([-1, 1])('ignores a step of %d past the end', async offset => {
  const app = await startWithSearches('#AA0000');

  await app.dispatchAction(historyStepped(offset));

  expect(app.selectState(selectCurrentSearch).colors).toEqual(['#AA0000']);
});

test('drops the oldest search past 100 entries', () => {
  const {searches} = reduceActions(
    Array.from({length: 101}, (_, id) => searchStarted({id})),
  );

  expect([searches.length, searches[0].id]).toEqual([100, 1]);
});

test('appends a reopened search after the newest entry', async () => {
  const app = await startWithSearches('#AA0000', '#BB0000');
  await app.dispatchAction(historyStepped(-1));

  await app.dispatchAction(reopenSearch(app.selectState(selectSearches)[0]));

  expect(app.selectState(selectFirstColors)).toEqual([
    '#AA0000',
    '#BB0000',
    '#AA0000',
  ]);
});

test('does not repeat the newest entry when it is reopened', async () => {
  const app = await startWithSearches('#AA0000');

  await app.dispatchAction(reopenSearch(app.selectState(selectSearches)[0]));

  expect(app.selectState(selectSearches)).toHaveLength(1);
});

test('does not repeat the current search when its link is opened', async () => {
  const app = await startWithSearches('#AA0000');

  await app.dispatchAction(openSharedColors(['#AA0000']));

  expect(app.selectState(selectSearches)).toHaveLength(1);
});

test('removes duplicate colors from a search', async () => {
  const app = await startTestStore();

  await app.dispatchAction(
    startSearch({colors: ['#0D0D0D', '#0D0D0D', '#262626']}),
  );

  expect(app.selectState(selectCurrentSearch)).toMatchObject({
    kind: 'palette',
    colors: ['#0D0D0D', '#262626'],
  });
});

test('groups entries by local day', () => {
  const entries = [11, 11, 10].map(day => ({
    search: {createdAt: new Date(2027, 0, day, 9).toISOString()},
  }));

  const groups = groupEntriesByDay(entries, new Date(2027, 0, 11, 12));

  expect(groups.map(group => [group.title, group.entries.length])).toEqual([
    ['Today', 2],
    ['Yesterday', 1],
  ]);
});

test('keeps the cursor on an entry and the cap after any actions', () => {
  const search = fc.record({id: fc.uuid()});
  const action = fc.oneof(
    {weight: 100, arbitrary: search.map(searchStarted)},
    {weight: 100, arbitrary: search.map(searchAppended)},
    {weight: 60, arbitrary: fc.constantFrom(-1, 1).map(historyStepped)},
    {weight: 1, arbitrary: fc.constant(historyCleared())},
  );
  const property = fc.property(
    fc.array(action, {maxLength: 300, size: 'max'}),
    actions => {
      const {searches, index} = reduceActions(actions);

      expect(searches.length).toBeLessThanOrEqual(100);
      expect(index).toBeLessThan(searches.length);
      expect(index).toBeGreaterThanOrEqual(searches.length > 0 ? 0 : -1);
    },
  );

  // Shrinking a failure of over 100 actions takes minutes.
  fc.assert(property, {seed: 1, endOnFailure: true});
});
