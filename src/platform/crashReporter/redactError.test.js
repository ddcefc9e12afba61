import {redactError} from './redactError';

function createHermesError(message, frames, properties = {}) {
  const error = Object.assign(new TypeError(message), properties);
  error.stack = [`TypeError: ${message}`, ...frames].join('\n');
  return error;
}

test('replaces the message with the error name', () => {
  expect(redactError(new RangeError('No match for #3366CC')).message).toBe(
    'RangeError',
  );
});

test('keeps a machine-readable code', () => {
  const error = createHermesError('Failed', [], {code: 'pick_failed'});

  expect(redactError(error).message).toBe('TypeError (pick_failed)');
});

test.each([
  ['name', '#3366CC'],
  ['code', 'FACADE'],
  ['code', 'I love this app'],
])('drops the %s "%s"', (property, value) => {
  const error = createHermesError('Failed', [], {[property]: value});

  expect(redactError(error).stack).not.toContain(value);
});

test('keeps the function and position of each frame, without its directory', () => {
  const error = createHermesError('Failed', [
    '    at saveProfile (address at /private/var/A1/Huelark.app/main.jsbundle:1:2045)',
    '    at forEach (native)',
    '    at ?anon_0_ (address at index.android.bundle:1:98)',
  ]);

  expect(redactError(error).stack.split('\n')).toEqual([
    'TypeError',
    '    at saveProfile (main.jsbundle:1:2045)',
    '    at ?anon_0_ (index.android.bundle:1:98)',
  ]);
});

test('drops message lines that resemble frames', () => {
  const error = createHermesError(
    'Feedback:\n    at secret (notes.js:1:1)',
    [],
  );

  expect(redactError(error).stack).toBe('TypeError');
});

test('drops the cause and custom properties', () => {
  const error = createHermesError('Failed', [], {
    cause: new Error('private'),
    uri: 'file:///a.jpg',
  });

  expect(Object.getOwnPropertyNames(redactError(error)).sort()).toEqual([
    'message',
    'stack',
  ]);
});

test.each([['#3366CC'], [{text: 'private'}], [null], [undefined]])(
  'reduces the thrown value %p to a bare error',
  thrownValue => {
    expect(redactError(thrownValue).stack).toBe('Error');
  },
);
