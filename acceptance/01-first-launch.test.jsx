import {screen} from '@testing-library/react-native';

import {renderApp} from '../src/testing/renderApp';

test.each(['Find my colors', 'Pick a color', 'Random color', 'Surprise me'])(
  'offers "%s" on first launch',
  async name => {
    await renderApp();

    expect(screen.getByRole('button', {name})).toBeEnabled();
  },
);

test('shows no saved palettes on first launch', async () => {
  const {user} = await renderApp();

  await user.press(screen.getByText('Profiles'));

  expect(screen.getByText('No saved palettes yet')).toBeOnTheScreen();
});
