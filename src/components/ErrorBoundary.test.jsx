import {screen} from '@testing-library/react-native';

import AppText from './AppText';
import {renderWithProviders} from '../testing/renderWithProviders';

const error = new Error('Render failed');

async function renderFailingScreen() {
  // React logs each error that a boundary catches.
  console.error.mockImplementation(() => {});
  const Screen = jest.fn(() => {
    throw error;
  });
  return {...(await renderWithProviders(<Screen />)), Screen};
}

test('reports a rendering error to the crash reporter', async () => {
  const {services} = await renderFailingScreen();

  expect(services.crashReporter.recordError).toHaveBeenCalledWith(error);
});

test('renders the screen again on "Try again"', async () => {
  const {Screen, user} = await renderFailingScreen();
  Screen.mockImplementation(() => <AppText>Recovered</AppText>);

  await user.press(screen.getByRole('button', {name: 'Try again'}));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
