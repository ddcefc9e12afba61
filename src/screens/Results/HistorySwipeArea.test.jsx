import {screen} from '@testing-library/react-native';

import {getButton} from '../../testing/queries';
import {renderSearch} from '../../testing/renderSearch';
import {swipeHistory} from '../../testing/swipeHistory';

async function renderTwoSearches() {
  const app = await renderSearch(['#3366CC']);
  await app.searchColors(['#CC9933']);
  return app;
}

test('ignores a short drag', async () => {
  await renderTwoSearches();

  await swipeHistory('right', 40);

  expect(screen.getByText('#CC9933')).toBeOnTheScreen();
});

test('plays a haptic when a swipe bounces at the end', async () => {
  const {services} = await renderTwoSearches();

  await swipeHistory('left');

  expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
});

test('steps back from cache, without a request', async () => {
  const {api} = await renderTwoSearches();
  const requestCount = api.getRequests('/products').length;

  await swipeHistory('right');

  expect(screen.getByText('Item 1 in 3366CC')).toBeOnTheScreen();
  expect(api.getRequests('/products')).toHaveLength(requestCount);
});

test('steps back with the button', async () => {
  const {user} = await renderTwoSearches();

  await user.press(getButton('Previous search'));

  expect(screen.getByText('#3366CC')).toBeOnTheScreen();
});

test('disables the button at the end of the history', async () => {
  await renderTwoSearches();

  expect(getButton('Previous search')).toBeEnabled();
  expect(getButton('Next search')).toBeDisabled();
});
