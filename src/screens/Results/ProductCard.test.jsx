import {
  createFakeApi,
  createJsonResponse,
} from '@huelark/core/testing/createFakeApi';
import {createProduct} from '@huelark/core/testing/factories';
import {act, fireEvent, screen} from '@testing-library/react-native';

import {advanceTime} from '../../testing/advanceTime';
import {renderSearch} from '../../testing/renderSearch';

const {productUrl} = createProduct();

function renderProduct(overrides) {
  const api = createFakeApi();
  const products = [createProduct(overrides)];
  api.handlers['/products'] = () =>
    createJsonResponse({
      sections: [{colorHex: '#3366CC', products, nextPage: null}],
    });
  return renderSearch(['#3366CC'], {api});
}

const getCard = () => screen.getByRole('link', {name: /^Silk tie/});

test('opens the in-app browser when no seller app takes the link', async () => {
  const {user} = await renderProduct();

  await user.press(getCard());

  expect(await screen.findByTestId('web-view')).toHaveProp('url', productUrl);
});

test('stays on Results when the seller app opens', async () => {
  const {services, user} = await renderProduct();
  services.openSellerApp.mockResolvedValue(true);

  await user.press(getCard());
  await advanceTime();

  expect(services.openSellerApp).toHaveBeenCalledWith(productUrl);
  expect(screen.queryByTestId('web-view')).not.toBeOnTheScreen();
});

test('falls back to the in-app browser when the hand-off fails', async () => {
  const {services, user} = await renderProduct();
  services.openSellerApp.mockRejectedValue(new Error('No activity'));

  await user.press(getCard());

  expect(await screen.findByTestId('web-view')).toBeOnTheScreen();
});

test('refuses a link that is not http or https', async () => {
  const {services, user} = await renderProduct({productUrl: 'tel:5550100'});

  await user.press(getCard());

  expect(await screen.findByText(/link can’t be opened/)).toBeOnTheScreen();
  expect(services.openSellerApp).not.toHaveBeenCalled();
});

test('plays a haptic on long-press', async () => {
  const {services, user} = await renderProduct();

  await user.longPress(getCard());

  expect(services.haptics.playImpact).toHaveBeenCalledTimes(1);
});

test('previews the listing from the long-press sheet', async () => {
  const {user} = await renderProduct();
  await user.longPress(getCard());

  await user.press(screen.getByRole('button', {name: 'Preview'}));

  expect(screen.getByTestId('web-view')).toHaveProp('url', productUrl);
});

test('shares through an accessibility action', async () => {
  const {services} = await renderProduct();

  fireEvent(getCard(), 'accessibilityAction', {
    nativeEvent: {actionName: 'shareProduct'},
  });

  expect(services.share.shareLink).toHaveBeenCalledWith({
    url: productUrl,
    title: 'Silk tie',
  });
});

test('requests a failed image again when the network returns', async () => {
  const {services} = await renderProduct();
  act(() => services.network.setIsOnline(false));
  fireEvent(screen.getByTestId('product-image'), 'error', {nativeEvent: {}});

  act(() => services.network.setIsOnline(true));

  expect(screen.getByTestId('product-image')).toBeOnTheScreen();
});

test('replaces an image that fails to load', async () => {
  await renderProduct();

  fireEvent(screen.getByTestId('product-image'), 'error', {nativeEvent: {}});

  expect(screen.queryByTestId('product-image')).not.toBeOnTheScreen();
  expect(getCard()).toBeOnTheScreen();
});
