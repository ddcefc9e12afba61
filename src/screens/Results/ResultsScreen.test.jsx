import {
  createFakeApi,
  createJsonResponse,
} from '@huelark/core/testing/createFakeApi';
import {createFakeNetwork} from '@huelark/core/testing/createFakeNetwork';
import {createProduct} from '@huelark/core/testing/factories';
import {act, screen} from '@testing-library/react-native';

import {advanceTime} from '../../testing/advanceTime';
import {getButton} from '../../testing/queries';
import {renderApp} from '../../testing/renderApp';
import {renderSearch} from '../../testing/renderSearch';

const getLastQuery = api => api.getRequests('/products').at(-1).query;

describe('before the first search', () => {
  test('shops a sample color', async () => {
    const {user} = await renderApp();

    await user.press(getButton(/^Shop Rust/));

    expect(screen.getByRole('heading', {name: /^Rust/})).toBeOnTheScreen();
  });

  test('disables "Find my colors" offline', async () => {
    await renderApp({services: {network: createFakeNetwork(false)}});

    expect(getButton('Find my colors')).toBeDisabled();
  });
});

describe('states', () => {
  test('heads the section with the name and hex of the color', async () => {
    await renderSearch(['#3366CC']);

    expect(
      screen.getByRole('heading', {name: 'Cobalt blue, #3366CC'}),
    ).toBeOnTheScreen();
  });

  test('labels a product with its store, price and match', async () => {
    await renderSearch(['#3366CC']);

    expect(screen.getAllByRole('link')[0]).toHaveAccessibleName(
      'Item 1 in 3366CC, Northgate, $39.50, Very close match',
    );
  });

  test('shows skeletons while the first page loads', async () => {
    const api = createFakeApi();
    api.handlers['/products'] = () => new Promise(() => {});

    await renderSearch(['#3366CC'], {api});

    expect(screen.getByLabelText('Loading products')).toBeOnTheScreen();
  });

  test('says when nothing matches', async () => {
    await renderSearch(['#3366CC'], {api: createFakeApi({productCount: 0})});

    expect(screen.getByText('No products close to this color')).toBeVisible();
  });

  test('offers related colors when nothing matches', async () => {
    const api = createFakeApi({productCount: 0});
    const {user} = await renderSearch(['#3366CC'], {api});

    await user.press(screen.getAllByRole('button', {name: /#33B\w{3}$/})[0]);

    expect(getLastQuery(api).colors).toMatch(/^33B/);
  });

  test('shows an error, not "No products", when the request fails', async () => {
    const api = createFakeApi();
    api.handlers['/products'] = () =>
      createJsonResponse({code: 'database_unavailable'}, {status: 503});

    await renderSearch(['#3366CC'], {api});

    expect(screen.getByText('We couldn’t load products')).toBeOnTheScreen();
    expect(screen.queryByText(/No products/)).not.toBeOnTheScreen();
  });

  test('keeps the toolbar usable when a card fails to render', async () => {
    // React logs each error that a boundary catches.
    console.error.mockImplementation(() => {});
    const api = createFakeApi();
    const products = [createProduct({currency: 'not a currency'})];
    api.handlers['/products'] = () =>
      createJsonResponse({
        sections: [{colorHex: '#3366CC', products, nextPage: null}],
      });

    await renderSearch(['#3366CC'], {api});

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(getButton('Pick Color')).toBeEnabled();
  });

  test('loads products after Retry', async () => {
    const api = createFakeApi();
    api.isReachable = false;
    const {user} = await renderSearch(['#3366CC'], {api});

    api.isReachable = true;
    await user.press(getButton('Retry'));

    expect(await screen.findByText('Item 1 in 3366CC')).toBeOnTheScreen();
  });

  test('requests the first page again on pull to refresh', async () => {
    const {api} = await renderSearch(['#3366CC']);
    const {refreshControl} = screen.getByTestId('results-list').props;
    const countFirstPages = () =>
      api.getRequests('/products').filter(({query}) => query.page === '1')
        .length;

    act(() => refreshControl.props.onRefresh());
    await advanceTime();

    expect(countFirstPages()).toBe(2);
  });
});

describe('filters', () => {
  test('narrows the search to a category chip', async () => {
    const {api, user} = await renderSearch(['#3366CC']);

    await user.press(getButton('Nail polish'));

    expect(getButton('Nail polish')).toBeSelected();
    expect(getLastQuery(api).categories).toBe('nail_polish');
  });

  test('widens an empty category to all categories', async () => {
    const api = createFakeApi({productCount: 0});
    const {user} = await renderSearch(['#3366CC'], {api});
    await user.press(getButton('Nail polish'));

    await user.press(await screen.findByText('Search all categories'));

    expect(getButton('All')).toBeSelected();
  });

  test('keeps the chosen department for the next search', async () => {
    const {api, searchColors, user} = await renderSearch(['#3366CC']);
    await user.press(getButton('Shopping for: Everyone'));
    await user.press(screen.getByRole('radio', {name: 'Men'}));

    await searchColors(['#CC9933']);

    expect(getLastQuery(api)).toMatchObject({
      colors: 'CC9933',
      department: 'men',
    });
  });
});

describe('Harmonies', () => {
  test('shops a whole group as a palette', async () => {
    const {user} = await renderSearch(['#3366CC']);
    await user.press(getButton('Harmonies'));

    await user.press(getButton('Shop group: Complements'));

    expect(screen.getAllByRole('tab', {name: /^Jump to/})).toHaveLength(3);
    expect(screen.getByText('#CC9933')).toBeOnTheScreen();
  });

  test('shows only shades and a note for a gray', async () => {
    const {user} = await renderSearch(['#808080']);

    await user.press(getButton('Harmonies'));

    expect(screen.getByText(/gray go with everything/)).toBeOnTheScreen();
    expect(screen.queryByText('Complements')).not.toBeOnTheScreen();
  });
});

test('copies the link of the search', async () => {
  const {services, user} = await renderSearch(['#3366CC']);
  await user.press(getButton('Share this search'));

  await user.press(getButton('Copy link'));

  expect(services.clipboard.copyText).toHaveBeenCalledWith(
    'https://huelark.example/c/3366CC',
  );
  expect(await screen.findByText('Link copied')).toBeOnTheScreen();
});
