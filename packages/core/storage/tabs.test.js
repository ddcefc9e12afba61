import {selectCurrentSearch, selectSearches} from '../history/selectors.js';
import {historyCleared} from '../history/slice.js';
import {startSearch} from '../history/thunks.js';
import {selectProfiles} from '../profiles/slice.js';
import {saveProfile} from '../profiles/thunks.js';
import {refreshRequested} from '../search/slice.js';
import {createMemoryStorage} from '../testing/createMemoryStorage.js';
import {createProfile} from '../testing/factories.js';
import {startTestStore} from '../testing/startTestStore.js';

// Like the browser's `storage` event, a write notifies every tab but the writer.
async function startTwoTabs() {
  const sharedStorage = createMemoryStorage();
  const subscriptions = [];

  function createTabStorage(tabIndex) {
    return {
      ...sharedStorage,
      subscribe(key, listener) {
        subscriptions.push({tabIndex, key, listener});
        return () => {};
      },
      async setItem(key, value) {
        await sharedStorage.setItem(key, value);
        subscriptions
          .filter(other => other.key === key && other.tabIndex !== tabIndex)
          .forEach(other => other.listener(key));
      },
    };
  }

  return [
    await startTestStore({storage: createTabStorage(0)}),
    await startTestStore({storage: createTabStorage(1)}),
  ];
}

test('keeps the profiles that each tab saves', async () => {
  const [firstTab, secondTab] = await startTwoTabs();

  await firstTab.dispatchAction(saveProfile(createProfile({id: 'first'})));
  await secondTab.dispatchAction(saveProfile(createProfile({id: 'second'})));

  expect(firstTab.selectState(selectProfiles)).toHaveLength(2);
});

test('lists the search of another tab without leaving the current one', async () => {
  const [firstTab, secondTab] = await startTwoTabs();
  await firstTab.dispatchAction(startSearch({colors: ['#3366CC']}));

  await secondTab.dispatchAction(startSearch({colors: ['#CC9933']}));

  expect(firstTab.selectState(selectSearches)).toHaveLength(2);
  expect(firstTab.selectState(selectCurrentSearch).colors).toEqual(['#3366CC']);
});

test('does not drop the searches of another tab as forward entries', async () => {
  const [firstTab, secondTab] = await startTwoTabs();
  await firstTab.dispatchAction(startSearch({colors: ['#3366CC']}));
  await secondTab.dispatchAction(startSearch({colors: ['#CC9933']}));

  await firstTab.dispatchAction(startSearch({colors: ['#1A2B3C']}));

  expect(firstTab.selectState(selectSearches)).toHaveLength(3);
});

test('keeps a cleared history empty while another tab shows a search', async () => {
  const [firstTab, secondTab] = await startTwoTabs();
  await firstTab.dispatchAction(startSearch({colors: ['#3366CC']}));
  await secondTab.dispatchAction(historyCleared());

  await firstTab.dispatchAction(refreshRequested());

  expect(secondTab.selectState(selectSearches)).toEqual([]);
});
