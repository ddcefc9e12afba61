import {createFakeApi} from '@huelark/core/testing/createFakeApi';
import {act, render, userEvent} from '@testing-library/react-native';
import {useStore} from 'react-redux';

import AppProviders from '../AppProviders';
import {advanceTime, flushUpdates} from './advanceTime';
import {createFakeServices} from './createFakeServices';

export const TEST_CONFIG = {
  apiUrl: 'https://api.huelark.example',
  webUrl: 'https://huelark.example',
  version: '1.0.0',
};

/**
 * Renders `element` on the real store, with fake services and a fake API.
 *
 * @param {object} [options]
 * @param {object} [options.api] From core's `createFakeApi`.
 * @param {object} [options.services] Replaces some of `createFakeServices`.
 * @returns `{api, services, store, user, dispatchAction, unmount}`
 */
export async function renderWithProviders(
  element,
  {api = createFakeApi(), services: serviceOverrides} = {},
) {
  const services = {...createFakeServices(api), ...serviceOverrides};
  jest.spyOn(globalThis, 'fetch').mockImplementation(api.fetch);

  let store;
  function StoreReader() {
    store = useStore();
    return null;
  }

  const {unmount} = render(
    <AppProviders config={TEST_CONFIG} services={services}>
      <StoreReader />
      {element}
    </AppProviders>,
  );
  await flushUpdates();

  return {
    api,
    services,
    store,
    unmount,
    user: userEvent.setup({advanceTimers: advanceTime}),
    async dispatchAction(action) {
      await act(async () => store.dispatch(action));
      await flushUpdates();
    },
  };
}
