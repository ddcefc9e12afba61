import {screen} from '@testing-library/react-native';

import {renderRoute} from '../src/testing/renderRoute';

async function denyCamera() {
  const app = await renderRoute('Analyze');
  app.services.permissions.requestCamera.mockResolvedValue('denied');
  await app.pressByName('Take selfie');
  return app;
}

test('explains why the camera is needed', async () => {
  await denyCamera();

  expect(screen.getByText(/needs the camera/)).toBeOnTheScreen();
  expect(screen.queryByTestId('camera')).not.toBeOnTheScreen();
});

test('links to the system settings', async () => {
  const {pressByName, services} = await denyCamera();

  await pressByName('Open Settings');

  expect(services.permissions.openSettings).toHaveBeenCalledTimes(1);
});

test('still analyzes a chosen photo', async () => {
  const {pressByName} = await denyCamera();

  await pressByName('Choose photo');

  expect(screen.getByRole('heading', {name: 'Deep Autumn'})).toBeOnTheScreen();
});
