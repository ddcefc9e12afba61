import {NativeModules, Platform} from 'react-native';

const openShareSheet = jest.fn();
NativeModules.RNShare = {
  open: openShareSheet,
  getConstants: () => ({}),
  isBase64File: async () => false,
};

// The library reads its native module when it loads.
const {shareLink} = require('./share');

const LINK = {url: 'https://store.example/tie', title: 'Silk tie'};

test('passes the URL to the system share sheet', async () => {
  openShareSheet.mockResolvedValue({success: true, message: 'shared'});

  await shareLink(LINK);

  expect(openShareSheet.mock.lastCall[0]).toMatchObject(
    Platform.select({ios: {urls: [LINK.url]}, android: {url: LINK.url}}),
  );
});

test('resolves when the sheet is dismissed', async () => {
  openShareSheet.mockResolvedValue({success: false, message: 'CANCELED'});

  await expect(shareLink(LINK)).resolves.toBeUndefined();
});
