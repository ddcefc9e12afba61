import {STORED_FORMATS} from './formats.js';
import {deserializeState, serializeState} from './serialization.js';
import {AUTUMN_PALETTE, createProfile} from '../testing/factories.js';

function restoreState(sliceName, state) {
  const format = STORED_FORMATS[sliceName];
  return deserializeState(format, serializeState(format, state)).state;
}

test.each([
  ['no subSeason', {subSeason: undefined}],
  ['an empty subSeason', {subSeason: ''}],
  ['an unknown department', {department: 'pets'}],
  ['13 colors', {palette: [...AUTUMN_PALETTE, '#000000']}],
])('rejects a profile with %s', (_name, overrides) => {
  const state = restoreState('profiles', {items: [createProfile(overrides)]});

  expect(state.items).toEqual([]);
});

test('rejects settings with a department that the server would refuse', () => {
  const state = restoreState('settings', {
    disabledRetailers: [],
    disabledCategories: [],
    department: 'pets',
  });

  expect(state).toBeUndefined();
});
