import {requireNativeModule} from 'expo';

import {openSellerApp} from './openSellerApp';

jest.mock('expo', () => {
  const nativeModules = {SellerApp: {openUrl: jest.fn()}};
  return {requireNativeModule: name => nativeModules[name]};
});

const {openUrl} = requireNativeModule('SellerApp');

beforeEach(() => openUrl.mockReset());

test.each([true, false])('resolves to the native result %s', async didOpen => {
  openUrl.mockResolvedValue(didOpen);

  expect(await openSellerApp('https://store.example/tie')).toBe(didOpen);
});

test('does not pass another scheme to the system', async () => {
  expect(await openSellerApp('intent://scan')).toBe(false);
  expect(openUrl).not.toHaveBeenCalled();
});
