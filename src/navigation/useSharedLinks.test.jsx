import {act, screen} from '@testing-library/react-native';

import {flushUpdates} from '../testing/advanceTime';
import {createFakeLinks} from '../testing/createFakeServices';
import {renderApp} from '../testing/renderApp';
import {renderSearch} from '../testing/renderSearch';

const LINK_URL = 'https://huelark.example/c/CC9933';

async function openLink(services, url) {
  act(() => services.links.emitUrl(url));
  await flushUpdates();
}

test('adds a launch link to the stored history', async () => {
  const {services, unmount} = await renderSearch(['#3366CC']);
  unmount();

  const {user} = await renderApp({
    services: {storage: services.storage, links: createFakeLinks(LINK_URL)},
  });

  expect(screen.getByText('#CC9933')).toBeOnTheScreen();
  await user.press(screen.getByRole('button', {name: 'Previous search'}));
  expect(screen.getByText('#3366CC')).toBeOnTheScreen();
});

test('switches from another tab to the search of a link', async () => {
  const {services, user} = await renderApp();
  await user.press(screen.getByText('History'));

  await openLink(services, LINK_URL);

  expect(screen.getByText('Item 1 in CC9933')).toBeOnTheScreen();
});

test('closes a modal to show the search of a link', async () => {
  const {services, user} = await renderSearch(['#3366CC']);
  await user.press(screen.getByRole('link', {name: /^Item 1 in/}));
  await screen.findByTestId('web-view');

  await openLink(services, LINK_URL);

  expect(screen.queryByTestId('web-view')).not.toBeOnTheScreen();
  expect(screen.getByText('#CC9933')).toBeOnTheScreen();
});

test('explains a malformed link and keeps the current search', async () => {
  const {services} = await renderSearch(['#3366CC']);

  await openLink(services, 'https://huelark.example/c/12345');

  expect(screen.getByText('That color link isn’t valid.')).toBeOnTheScreen();
  expect(screen.getByText('#3366CC')).toBeOnTheScreen();
});
