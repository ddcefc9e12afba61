import {createFakeApi} from '@huelark/core/testing/createFakeApi';
import {screen, within} from '@testing-library/react-native';

import {renderSearch} from '../src/testing/renderSearch';

function getDots(groupTitle) {
  return within(screen.getByTestId(groupTitle)).getAllByRole('button', {
    name: /#[0-9A-F]{6}$/,
  });
}

async function openHarmonies() {
  const {user} = await renderSearch(['#3366CC']);
  await user.press(screen.getByRole('button', {name: 'Harmonies'}));
}

test('shows 5 shades, 4 related colors and 3 complements', async () => {
  await openHarmonies();

  expect(getDots('Darker / Lighter')).toHaveLength(5);
  expect(getDots('Related Colors')).toHaveLength(4);
  expect(getDots('Complements')).toHaveLength(3);
});

test('shows #CC9933 as the first complement of #3366CC', async () => {
  await openHarmonies();

  expect(getDots('Complements')[0]).toHaveAccessibleName(/#CC9933$/);
});

test('ends a single-color search with the same panel', async () => {
  await renderSearch(['#3366CC'], {api: createFakeApi({productCount: 2})});

  expect(getDots('Complements')[0]).toHaveAccessibleName(/#CC9933$/);
});
