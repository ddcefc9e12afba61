import {screen} from '@testing-library/react-native';

import {renderSearch} from '../src/testing/renderSearch';
import {swipeHistory} from '../src/testing/swipeHistory';

const [A, B, C, D] = ['#AA3333', '#33AA33', '#3333AA', '#AAAA33'];

async function searchThreeColorsAndSwipeBackTwice() {
  const app = await renderSearch([A]);
  await app.search([B]);
  await app.search([C]);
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
  const {search} = await searchThreeColorsAndSwipeBackTwice();
  await swipeHistory('left');
  await search([D]);

  await swipeHistory('left');

  expect(screen.getByText(D)).toBeOnTheScreen();
});
