import {NativeModules, Platform} from 'react-native';

const open = jest.fn();
NativeModules.RNShare = {
  open,
  getConstants: () => ({}),
  isBase64File: async () => false,
};

// The library reads its native module when it loads.
const {shareLink} = require('./share');

const LINK = {url: 'https://store.example/tie', title: 'Silk tie'};

test('passes the URL to the system share sheet', async () => {
  open.mockResolvedValue({success: true, message: 'shared'});

  await shareLink(LINK);

  expect(open.mock.lastCall[0]).toMatchObject(
    Platform.select({ios: {urls: [LINK.url]}, android: {url: LINK.url}}),
  );
});

test('resolves when the sheet is dismissed', async () => {
  open.mockResolvedValue({success: false, message: 'CANCELED'});

  await expect(shareLink(LINK)).resolves.toBeUndefined();
});
