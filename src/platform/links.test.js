import {Linking} from 'react-native';

import {openInBrowser, subscribe} from './links';

beforeEach(() => jest.clearAllMocks());

test('passes the URL of a link event to the listener', () => {
  const listener = jest.fn();
  subscribe(listener);

  Linking.addEventListener.mock.lastCall[1]({
    url: 'https://huelark.example/c/3366CC',
  });

  expect(listener).toHaveBeenCalledWith('https://huelark.example/c/3366CC');
});

test('opens a web URL', async () => {
  await openInBrowser('https://store.example/tie');

  expect(Linking.openURL).toHaveBeenCalledWith('https://store.example/tie');
});

test('refuses another scheme', async () => {
  await expect(openInBrowser('tel:5550100')).rejects.toThrow('tel:5550100');
  expect(Linking.openURL).not.toHaveBeenCalled();
});
