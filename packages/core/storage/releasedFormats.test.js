import {createFakeNetwork} from '../testing/createFakeNetwork.js';
import {createMemoryStorage} from '../testing/createMemoryStorage.js';
import {startTestStore} from '../testing/startTestStore.js';
import version1Entries from './fixtures/version1.json';
import {STORED_FORMATS} from './formats.js';
import {getStorageKey} from './saga.js';

// A fixture is what a released app stored, so it never changes. A new format adds another.
test.each(Object.keys(STORED_FORMATS))(
  'opens the version 1 %s whole',
  async sliceName => {
    const storage = createMemoryStorage(
      Object.fromEntries(
        Object.entries(version1Entries).map(([key, value]) => [
          key,
          JSON.stringify(value),
        ]),
      ),
    );

    const app = await startTestStore({
      storage,
      network: createFakeNetwork(false),
    });

    expect(app.selectState(state => state[sliceName])).toEqual(
      version1Entries[getStorageKey(sliceName)].state,
    );
  },
);
