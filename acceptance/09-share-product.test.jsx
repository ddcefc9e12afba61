import {screen} from '@testing-library/react-native';

import {renderSearch} from '../src/testing/renderSearch';

test('passes the product URL to the system share sheet', async () => {
  const {services, user} = await renderSearch(['#3366CC']);

  await user.longPress(screen.getByRole('link', {name: /^Item 2 in 3366CC/}));
  await user.press(screen.getByRole('button', {name: 'Share link'}));

  expect(services.share.shareLink).toHaveBeenCalledWith({
    url: 'https://northgate.example/3366CC/2',
    title: 'Item 2 in 3366CC',
  });
});
