import {screen} from '@testing-library/react-native';

import {flushUpdates} from '../../testing/advanceTime';
import {getButton} from '../../testing/queries';
import {renderApp} from '../../testing/renderApp';
import {renderSearch} from '../../testing/renderSearch';

async function openHistory(user) {
  await user.press(screen.getByText('History'));
  await flushUpdates();
}

test('shows an empty state before the first search', async () => {
  const {user} = await renderApp();

  await openHistory(user);

  expect(screen.getByText('No searches yet')).toBeOnTheScreen();
  expect(screen.queryByText('Clear all')).not.toBeOnTheScreen();
});

test('groups searches by day, newest first', async () => {
  jest.setSystemTime(new Date(2027, 0, 10, 12));
  const {searchColors, user} = await renderSearch(['#3366CC']);
  jest.setSystemTime(new Date(2027, 0, 11, 12));
  await searchColors(['#CC9933', '#1A2B3C']);

  await openHistory(user);

  const lines = screen.getAllByText(/^(Today|Yesterday|2 colors|Cobalt blue)$/);
  expect(lines.map(line => line.props.children)).toEqual([
    'Today',
    '2 colors',
    'Yesterday',
    'Cobalt blue',
  ]);
});

test('reopens a search on Results', async () => {
  const {searchColors, user} = await renderSearch(['#3366CC']);
  await searchColors(['#CC9933']);
  await openHistory(user);

  await user.press(getButton('Cobalt blue'));

  expect(await screen.findByText('Item 1 in 3366CC')).toBeOnTheScreen();
});

test('clears the history after confirmation', async () => {
  const {user} = await renderSearch(['#3366CC']);
  await openHistory(user);
  await user.press(getButton('Clear all'));

  await user.press(getButton('Clear history'));

  expect(screen.getByText('No searches yet')).toBeOnTheScreen();
});

test('keeps the history when the confirmation is canceled', async () => {
  const {user} = await renderSearch(['#3366CC']);
  await openHistory(user);
  await user.press(getButton('Clear all'));

  await user.press(getButton('Cancel'));

  expect(getButton('Cobalt blue')).toBeOnTheScreen();
});
