import {screen} from '@testing-library/react-native';

import {advanceTime, flushUpdates} from '../testing/advanceTime';
import {getButton} from '../testing/queries';
import {renderSearch} from '../testing/renderSearch';

async function showLinkCopiedToast() {
  const app = await renderSearch(['#3366CC']);
  await app.user.press(getButton('Share this search'));
  await app.user.press(getButton('Copy link'));
  await screen.findByText('Link copied');
  return app;
}

test('hides a toast after a few seconds', async () => {
  await showLinkCopiedToast();

  await advanceTime(5_000);

  expect(screen.queryByText('Link copied')).not.toBeOnTheScreen();
});

test('moves a toast to the modal that opens above it', async () => {
  const {user} = await showLinkCopiedToast();

  await user.press(screen.getByRole('link', {name: /^Item 1 in/}));
  await flushUpdates();

  expect(screen.queryByText('Item 2 in 3366CC')).not.toBeOnTheScreen();
  expect(screen.getByText('Link copied')).toBeOnTheScreen();
});
