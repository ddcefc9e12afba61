import {format} from 'node:util';

import {setUpTests} from 'react-native-reanimated';

jest.mock('@gorhom/bottom-sheet', () => require('./bottomSheetMock'));
// Metro bundles this source. Jest picks the CommonJS build, whose gesture
// callbacks Babel cannot turn into worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

let consoleCalls;

beforeEach(() => {
  jest.useFakeTimers();
  consoleCalls = [];
  for (const level of ['warn', 'error']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...values) => consoleCalls.push(format(...values)));
  }
});

// A test that expects console output replaces the mock's implementation.
afterEach(() => {
  if (consoleCalls.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleCalls.join('\n')}`);
  }
});
