import {TurboModuleRegistry} from 'react-native';

import {readConfig} from './config';

function setScriptUrl(scriptURL) {
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValue({getConstants: () => ({scriptURL})});
}

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  delete process.env.EXPO_PUBLIC_WEB_URL;
});

afterEach(() => jest.restoreAllMocks());

describe('in development', () => {
  beforeEach(() =>
    setScriptUrl('http://192.168.1.20:8081/index.bundle?dev=true'),
  );

  test('defaults both URLs to the Metro host', () => {
    expect(readConfig()).toMatchObject({
      apiUrl: 'http://192.168.1.20:8000',
      webUrl: 'http://192.168.1.20:5173',
    });
  });

  test('defaults to localhost for an embedded bundle', () => {
    setScriptUrl('file:///Huelark.app/main.jsbundle');

    expect(readConfig().apiUrl).toBe('http://localhost:8000');
  });

  test('prefers EXPO_PUBLIC_API_URL', () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://staging.huelark.example';

    expect(readConfig().apiUrl).toBe('https://staging.huelark.example');
  });
});

describe('in a release', () => {
  beforeEach(() => jest.replaceProperty(global, '__DEV__', false));

  test('throws without EXPO_PUBLIC_API_URL', () => {
    expect(readConfig).toThrow('EXPO_PUBLIC_API_URL');
  });

  test('defaults the web URL to the API URL', () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://huelark.example';

    expect(readConfig().webUrl).toBe('https://huelark.example');
  });
});
