import {getRequestErrorMessage} from '@huelark/core/api/errorMessages';
import {selectSections} from '@huelark/core/search/selectors';
import {nextPageRequested} from '@huelark/core/search/slice';
import {
  createFakeApi,
  createJsonResponse,
} from '@huelark/core/testing/createFakeApi';
import {fireEvent, screen} from '@testing-library/react-native';
import {Image} from 'expo-image';

import ProductImage from './ProductImage';
import {flushUpdates} from '../../testing/advanceTime';
import {renderSearch} from '../../testing/renderSearch';

// A card renders exactly one ProductImage, so this mock counts card renders.
jest.mock('./ProductImage', () => jest.fn(() => null));

// FlashList's Jest setup makes the list 900 points high and each row 100.
async function scrollList(y) {
  fireEvent.scroll(screen.getByTestId('results-list'), {
    nativeEvent: {
      contentOffset: {x: 0, y},
      contentSize: {width: 400, height: 10_000},
      layoutMeasurement: {width: 400, height: 900},
    },
  });
  await flushUpdates();
}

const listRequestedPages = (api, color) =>
  api
    .getRequests('/products')
    .filter(({query}) => query.colors === color)
    .map(({query}) => Number(query.page));

const listRenderedIds = () =>
  ProductImage.mock.calls.map(([{product}]) => product.id);

test('requests pages ahead of the scroll position, each once', async () => {
  const api = createFakeApi({productCount: 240});
  await renderSearch(['#3366CC'], {api});
  const initialPageCount = listRequestedPages(api, '3366CC').length;

  await scrollList(1_800);

  const pages = listRequestedPages(api, '3366CC');
  expect(pages.length).toBeGreaterThan(initialPageCount);
  expect(pages).toEqual(pages.map((_, index) => index + 1));
});

test('re-renders no existing card when a page is appended', async () => {
  const api = createFakeApi({productCount: 240});
  const {dispatchAction, store} = await renderSearch(['#3366CC'], {api});
  const countProducts = () =>
    selectSections(store.getState())[0].products.length;
  const productCount = countProducts();
  expect(listRenderedIds()).toContain('3366CC-1');
  ProductImage.mockClear();

  await dispatchAction(nextPageRequested('#3366CC'));

  expect(countProducts()).toBe(productCount + 24);
  expect(listRenderedIds()).toEqual([]);
});

test('pages one palette section with "More in this color"', async () => {
  const {api, user} = await renderSearch(['#3366CC', '#CC9933']);
  await scrollList(700);

  await user.press(screen.getByRole('button', {name: 'More in this color'}));

  expect(listRequestedPages(api, '3366CC')).toEqual([2]);
});

describe('a failed page', () => {
  async function scrollToFailedPage() {
    const api = createFakeApi();
    const handleProducts = api.handlers['/products'];
    api.handlers['/products'] = request =>
      request.query.page === '1'
        ? handleProducts(request)
        : createJsonResponse(
            {code: 'rate_limited', message: 'Too many requests'},
            {status: 429},
          );
    await renderSearch(['#3366CC'], {api});
    await scrollList(600);
    return api;
  }

  test('states its cause', async () => {
    await scrollToFailedPage();

    expect(
      screen.getByText(getRequestErrorMessage('rate_limited')),
    ).toBeOnTheScreen();
  });

  test('waits for Retry before it is requested again', async () => {
    const api = await scrollToFailedPage();

    expect(screen.getByRole('button', {name: 'Retry'})).toBeOnTheScreen();
    expect(listRequestedPages(api, '3366CC')).toEqual([1, 2]);
  });
});

test('selects the dot of the section that is scrolled to', async () => {
  await renderSearch(['#3366CC', '#CC9933']);

  await scrollList(1_600);

  expect(screen.getAllByRole('tab', {name: /^Jump to/})[1]).toBeSelected();
});

test('prefetches the images below the screen', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch');
  await renderSearch(['#3366CC']);

  await scrollList(200);

  expect(prefetch).toHaveBeenCalledWith(
    expect.arrayContaining(['https://northgate.example/tie.jpg']),
    'disk',
  );
});
