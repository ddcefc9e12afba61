import {deserializeState, NewerVersionError} from './serialization.js';

const FORMAT = {
  migrations: [
    state => ({steps: [...state.steps, 'to 2']}),
    state => ({steps: [...state.steps, 'to 3']}),
  ],
};

const createText = version => JSON.stringify({version, state: {steps: []}});

test.each([
  [1, ['to 2', 'to 3']],
  [2, ['to 3']],
  [3, []],
])('migrates version %d through %j', (version, steps) => {
  expect(deserializeState(FORMAT, createText(version)).state).toEqual({steps});
});

test('refuses a newer version', () => {
  expect(() => deserializeState(FORMAT, createText(4))).toThrow(
    NewerVersionError,
  );
});

test.each(['', 'null', '[]', '{"version": 1', '{"version": 0, "state": {}}'])(
  'reports %j as corrupt',
  text => {
    expect(deserializeState(FORMAT, text)).toEqual({
      state: undefined,
      isCorrupt: true,
    });
  },
);
