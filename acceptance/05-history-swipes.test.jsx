import {screen} from '@testing-library/react-native';

import {renderSearch} from '../src/testing/renderSearch';
import {swipeHistory} from '../src/testing/swipeHistory';

const [A, B, C, D] = ['#AA3333', '#33AA33', '#3333AA', '#AAAA33'];

async function searchThreeColorsAndSwipeBackTwice() {
  const app = await renderSearch([A]);
  await app.searchColors([B]);
  await app.searchColors([C]);
  await swipeHistory('right');
  await swipeHistory('right');
  return app;
}

test('shows A after two right swipes', async () => {
  await searchThreeColorsAndSwipeBackTwice();

  expect(screen.getByText(A)).toBeOnTheScreen();
});

test('shows B after a left swipe from A', async () => {
  await searchThreeColorsAndSwipeBackTwice();

  await swipeHistory('left');

  expect(screen.getByText(B)).toBeOnTheScreen();
});

test('ignores a left swipe after a new search D', async () => {
  const {searchColors} = await searchThreeColorsAndSwipeBackTwice();
  await swipeHistory('left');
  await searchColors([D]);

  await swipeHistory('left');

  expect(screen.getByText(D)).toBeOnTheScreen();
});
