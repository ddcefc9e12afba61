// Runs the installed Firebase JavaScript, global handlers included, against
// mocks of its two native modules.
import firebaseJson from '../../../firebase.json';

const PRIVATE_VALUES = [
  'file:///var/mobile/tmp/selfie.jpg',
  'https://huelark.example/products?colors=3366CC',
  'the teal was too dark',
];
const PRIVATE_MESSAGE = PRIVATE_VALUES.join('\n');
const PRIVATE_PATTERN = /selfie|3366CC|teal/;
const DEFAULT_APP = {appConfig: {name: '[DEFAULT]'}, options: {}};

function createNativeCrashlytics(onReport) {
  const createReportMethod = isFatal =>
    jest.fn(async report => onReport({...report, isFatal}));
  return {
    getConstants: () => ({
      isCrashlyticsCollectionEnabled: true,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled:
        firebaseJson['react-native']
          .crashlytics_javascript_exception_handler_chaining_enabled,
    }),
    crashWithStackPromise: createReportMethod(true),
    recordErrorPromise: createReportMethod(false),
    logPromise: createReportMethod(false),
    setAttribute: async () => {},
  };
}

function launchApp({isDevelopment = false, firebaseApps = [DEFAULT_APP]} = {}) {
  jest.resetModules();
  const {TurboModuleRegistry} = require('react-native');
  let resolveReport;
  const nextReport = new Promise(resolve => (resolveReport = resolve));
  const nativeModules = {
    NativeRNFBTurboApp: {
      getConstants: () => ({NATIVE_FIREBASE_APPS: firebaseApps}),
      addListener() {},
      removeListeners() {},
    },
    NativeRNFBTurboCrashlytics: createNativeCrashlytics(resolveReport),
  };
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation(name => nativeModules[name]);

  const reactNativeHandler = jest.fn();
  ErrorUtils.setGlobalHandler(reactNativeHandler);
  global.HermesInternal = {enablePromiseRejectionTracker: jest.fn()};
  global.__DEV__ = isDevelopment;

  const reporter = require('./installCrashReporter').installCrashReporter();
  return {reporter, nextReport, reactNativeHandler};
}

function rejectWithoutHandler(reason) {
  const [{onUnhandled}] =
    global.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
  onUnhandled(1, reason);
}

afterEach(() => {
  global.__DEV__ = true;
  delete global.HermesInternal;
});

describe.each([
  ['a handled error', false, (value, reporter) => reporter.recordError(value)],
  ['an unhandled rejection', false, rejectWithoutHandler],
  [
    'an uncaught non-fatal error',
    false,
    value => ErrorUtils.getGlobalHandler()(value, false),
  ],
  [
    'an uncaught fatal error',
    true,
    value => ErrorUtils.getGlobalHandler()(value, true),
  ],
])('%s', (_description, isFatal, raise) => {
  test(`is reported with isFatal ${isFatal}`, async () => {
    const {reporter, nextReport} = launchApp();

    raise(new TypeError('Failed'), reporter);

    expect(await nextReport).toMatchObject({message: 'TypeError', isFatal});
  });

  test.each([
    ['an Error', new Error(PRIVATE_MESSAGE)],
    ['a string', PRIVATE_MESSAGE],
  ])('is reported without the private text of %s', async (_type, value) => {
    const {reporter, nextReport} = launchApp();

    raise(value, reporter);

    expect(JSON.stringify(await nextReport)).not.toMatch(PRIVATE_PATTERN);
  });
});

test('reports the position of each stack frame', async () => {
  const {reporter, nextReport} = launchApp();
  const error = new Error('Failed');
  error.stack =
    'Error: Failed\n    at saveProfile (address at index.android.bundle:1:2045)';

  reporter.recordError(error);

  expect((await nextReport).frames).toMatchObject([
    {fn: 'saveProfile', file: 'index.android.bundle:1:2045'},
  ]);
});

describe.each([
  ['without service files', {firebaseApps: []}],
  ['in development', {isDevelopment: true}],
])('%s', (_description, options) => {
  test('accepts a handled error', () => {
    const {reporter} = launchApp(options);

    expect(() => reporter.recordError(new Error('Failed'))).not.toThrow();
  });

  test("leaves React Native's global handler in place", () => {
    const {reactNativeHandler} = launchApp(options);

    expect(ErrorUtils.getGlobalHandler()).toBe(reactNativeHandler);
  });
});
