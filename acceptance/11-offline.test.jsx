import {createFakeApi} from '@huelark/core/testing/createFakeApi';
import {createFakeNetwork} from '@huelark/core/testing/createFakeNetwork';
import {act, screen} from '@testing-library/react-native';

import {advanceTime} from '../src/testing/advanceTime';
import {renderApp} from '../src/testing/renderApp';
import {renderSearch} from '../src/testing/renderSearch';

async function restartInAirplaneMode() {
  const {services, unmount} = await renderSearch(['#3366CC']);
  unmount();

  const api = createFakeApi();
  api.isReachable = false;
  return renderApp({
    api,
    services: {storage: services.storage, network: createFakeNetwork(false)},
  });
}

test('shows cached results with the Offline banner', async () => {
  await restartInAirplaneMode();

  expect(screen.getByText('Item 1 in 3366CC')).toBeOnTheScreen();
  expect(screen.getByRole('alert', {name: 'Offline'})).toBeOnTheScreen();
});

test('disables Analyze', async () => {
  await restartInAirplaneMode();

  expect(screen.getByRole('button', {name: 'Analyze'})).toBeDisabled();
});

test('recovers without a tap when the network returns', async () => {
  const {api, services} = await restartInAirplaneMode();

  api.isReachable = true;
  act(() => services.network.setIsOnline(true));
  await advanceTime();

  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Analyze'})).toBeEnabled();
});
