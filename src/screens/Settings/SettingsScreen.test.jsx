import {startSearch} from '@huelark/core/history/thunks';
import {
  createFakeApi,
  createJsonResponse,
} from '@huelark/core/testing/createFakeApi';
import {createFakeNetwork} from '@huelark/core/testing/createFakeNetwork';
import {act, fireEvent, screen} from '@testing-library/react-native';

import {flushUpdates} from '../../testing/advanceTime';
import {renderRoute} from '../../testing/renderRoute';
import {TEST_CONFIG} from '../../testing/renderWithProviders';

const getFeedbackField = () => screen.getByLabelText('Your feedback');

function openWithApi(configureApi, services) {
  const api = createFakeApi();
  configureApi(api);
  return renderRoute('Settings', {api, services});
}

function openOffline(services) {
  return openWithApi(api => (api.isReachable = false), {
    ...services,
    network: createFakeNetwork(false),
  });
}

describe('filters', () => {
  test.each([
    ['Northgate', {retailers: 'lacquer-room'}],
    ['Clothing', {categories: 'nail_polish'}],
  ])('leaves "%s" out of searches once it is disabled', async (name, query) => {
    const {api, dispatchAction, pressByName} = await renderRoute('Settings');

    await pressByName(name, 'checkbox');
    await dispatchAction(startSearch({colors: ['#3366CC']}));

    expect(api.getRequests('/products')[0].query).toMatchObject(query);
  });

  test.each([
    ['store', 'Northgate', 'Lacquer Room'],
    ['category', 'Clothing', 'Nail polish'],
  ])('keeps the last %s enabled', async (kind, firstName, lastName) => {
    const {pressByName} = await renderRoute('Settings');
    await pressByName(firstName, 'checkbox');

    await pressByName(lastName, 'checkbox');

    expect(screen.getByRole('checkbox', {name: lastName})).toBeChecked();
    expect(screen.getByText(`Keep at least one ${kind} on.`)).toBeOnTheScreen();
  });

  test('shows a skeleton while the stores load', async () => {
    await openWithApi(api => {
      api.handlers['/retailers'] = () => new Promise(() => {});
    });

    expect(screen.getByLabelText('Loading stores')).toBeOnTheScreen();
  });

  test('says when the server has no stores', async () => {
    await openWithApi(api => {
      api.handlers['/retailers'] = () => createJsonResponse({retailers: []});
    });

    expect(screen.getByText('No stores yet')).toBeOnTheScreen();
  });

  test('loads the stores on Retry after a failure', async () => {
    const {api, pressByName} = await openWithApi(
      fakeApi => (fakeApi.isReachable = false),
    );
    api.isReachable = true;

    await pressByName('Retry');

    expect(screen.getByRole('checkbox', {name: 'Northgate'})).toBeChecked();
  });

  test('explains missing stores offline', async () => {
    await openOffline();

    expect(screen.getByText(/categories need a connection/)).toBeOnTheScreen();
  });

  test('shows the stored choices offline after a restart', async () => {
    const {pressByName, services, unmount} = await renderRoute('Settings');
    await pressByName('Northgate', 'checkbox');
    unmount();

    await openOffline({storage: services.storage});

    expect(screen.getByRole('checkbox', {name: 'Northgate'})).not.toBeChecked();
  });
});

describe('feedback', () => {
  test('counts the characters', async () => {
    const {user} = await renderRoute('Settings');

    await user.type(getFeedbackField(), 'Hello');

    expect(screen.getByText('5 / 2,000')).toBeOnTheScreen();
  });

  test('limits the text to 2,000 characters', async () => {
    await renderRoute('Settings');

    expect(getFeedbackField()).toHaveProp('maxLength', 2000);
  });

  test('disables Send for blank text', async () => {
    await renderRoute('Settings');

    fireEvent.changeText(getFeedbackField(), ' \n ');

    expect(screen.getByRole('button', {name: 'Send feedback'})).toBeDisabled();
  });

  test('sends the text and confirms it', async () => {
    const {api, pressByName} = await renderRoute('Settings');
    fireEvent.changeText(getFeedbackField(), 'More knitwear');

    await pressByName('Send feedback');

    expect(api.getRequests('/feedback')[0].body.text).toBe('More knitwear');
    expect(screen.getByText('Sent. Thank you!')).toBeOnTheScreen();
    expect(getFeedbackField()).toHaveDisplayValue('');
  });

  test('shows a message as queued while offline', async () => {
    const {pressByName} = await openOffline();
    fireEvent.changeText(getFeedbackField(), 'More knitwear');

    await pressByName('Send feedback');

    expect(screen.getByText(/^1 message saved/)).toBeOnTheScreen();
  });

  test('sends a queued message once when the network returns', async () => {
    const {api, pressByName, services} = await openOffline();
    fireEvent.changeText(getFeedbackField(), 'More knitwear');
    await pressByName('Send feedback');

    api.isReachable = true;
    act(() => services.network.setIsOnline(true));
    await flushUpdates();

    expect(api.getRequests('/feedback')).toHaveLength(1);
    expect(screen.getByText('Sent. Thank you!')).toBeOnTheScreen();
  });
});

describe('about', () => {
  test('opens the web version in the browser', async () => {
    const {pressByName, services} = await renderRoute('Settings');

    await pressByName('Open web version', 'link');

    expect(services.links.openInBrowser).toHaveBeenCalledWith(
      TEST_CONFIG.webUrl,
    );
  });

  test('says when the browser cannot open', async () => {
    const {pressByName, services} = await renderRoute('Settings');
    services.links.openInBrowser.mockRejectedValue(new Error('No browser'));

    await pressByName('Open web version', 'link');

    expect(screen.getByText(/couldn’t open your browser/)).toBeOnTheScreen();
  });

  test('shows the version', async () => {
    await renderRoute('Settings');

    expect(screen.getByText(TEST_CONFIG.version)).toBeOnTheScreen();
  });
});
