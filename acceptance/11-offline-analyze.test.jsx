import {act, screen} from '@testing-library/react-native';

import {renderRoute} from '../src/testing/renderRoute';

const PHOTO_BUTTON_NAMES = ['Take selfie', 'Choose photo'];

async function loseNetworkOnAnalyze() {
  const app = await renderRoute('Analyze');
  await act(async () => app.services.network.setIsOnline(false));
  return app;
}

test('explains that Analyze needs a connection', async () => {
  await loseNetworkOnAnalyze();

  expect(screen.getByText('Analyze needs a connection.')).toBeOnTheScreen();
});

test.each(PHOTO_BUTTON_NAMES)('disables "%s" offline', async name => {
  await loseNetworkOnAnalyze();

  expect(screen.getByRole('button', {name})).toBeDisabled();
});

test.each(PHOTO_BUTTON_NAMES)('enables "%s" back online', async name => {
  const {services} = await loseNetworkOnAnalyze();

  await act(async () => services.network.setIsOnline(true));

  expect(screen.getByRole('button', {name})).toBeEnabled();
});
