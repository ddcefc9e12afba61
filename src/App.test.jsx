import {STORAGE_ERROR_MESSAGE} from '@huelark/core/storage/slice';
import {createMemoryStorage} from '@huelark/core/testing/createMemoryStorage';
import {render, screen} from '@testing-library/react-native';

import App from './App';
import {advanceTime} from './testing/advanceTime';
import {createFakeServices} from './testing/createFakeServices';
import {renderApp} from './testing/renderApp';
import {TEST_CONFIG} from './testing/renderWithProviders';

test('keeps the splash screen visible while stored state loads', async () => {
  const services = createFakeServices();
  services.storage.getItem = () => new Promise(() => {});

  render(<App config={TEST_CONFIG} services={services} />);
  await advanceTime(1_000);

  expect(services.splashScreen.hide).not.toHaveBeenCalled();
  expect(screen.queryByText('Start with a color')).not.toBeOnTheScreen();
});

test('hides the splash screen once the first screen has rendered', async () => {
  const {services} = await renderApp();

  expect(services.splashScreen.hide).toHaveBeenCalledTimes(1);
});

test('tells the user when device storage fails', async () => {
  const storage = createMemoryStorage();
  storage.setItem = () => Promise.reject(new Error('Disk full'));

  await renderApp({services: {storage}});

  expect(await screen.findByText(STORAGE_ERROR_MESSAGE)).toBeOnTheScreen();
});
