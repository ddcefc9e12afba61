import {createFakeApi} from '@huelark/core/testing/createFakeApi';
import {screen} from '@testing-library/react-native';

import {createFakeLinks} from '../src/testing/createFakeServices';
import {renderApp} from '../src/testing/renderApp';
import {renderSearch} from '../src/testing/renderSearch';

const COLORS = ['#3366CC', '#CC9933', '#1A2B3C'];

async function shareSearch() {
  const {services, unmount, user} = await renderSearch(COLORS);
  await user.press(screen.getByRole('button', {name: 'Share this search'}));
  await user.press(screen.getByRole('button', {name: 'Share link'}));
  unmount();
  return services.share.shareLink.mock.lastCall[0].url;
}

test('shares a three-color search as /c/HEX-HEX-HEX', async () => {
  expect(await shareSearch()).toBe(
    'https://huelark.example/c/3366CC-CC9933-1A2B3C',
  );
});

test('runs the same search when another device opens the link', async () => {
  const links = createFakeLinks(await shareSearch());

  await renderApp({api: createFakeApi({productCount: 2}), services: {links}});

  const headings = screen.getAllByText(/^#[0-9A-F]{6}$/);
  expect(headings.map(heading => heading.props.children)).toEqual(COLORS);
});
