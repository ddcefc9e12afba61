import {fireEvent, screen} from '@testing-library/react-native';

import {pressAndroidBack, testOnAndroid} from '../../testing/androidBack';
import {getButton} from '../../testing/queries';
import {renderSearch} from '../../testing/renderSearch';

const PRODUCT_URL = 'https://northgate.example/3366CC/1';
const NEXT_PAGE = {
  url: 'https://www.northgate.example/cart',
  title: 'Your cart',
  canGoBack: true,
};

async function openBrowser() {
  const app = await renderSearch(['#3366CC']);
  await app.user.press(screen.getByRole('link', {name: /^Item 1 in/}));
  return {...app, webView: await screen.findByTestId('web-view')};
}

test('shows the title and site of the current page', async () => {
  const {webView} = await openBrowser();

  fireEvent(webView, 'navigationChange', NEXT_PAGE);

  expect(screen.getByRole('heading', {name: 'Your cart'})).toBeOnTheScreen();
  expect(screen.getByText('northgate.example')).toBeOnTheScreen();
});

test('shows the loading progress', async () => {
  const {webView} = await openBrowser();

  fireEvent(webView, 'progress', 0.4);

  expect(screen.getByLabelText('Loading page')).toHaveAccessibilityValue({
    now: 40,
  });
});

test('hides the progress bar once the page has loaded', async () => {
  const {webView} = await openBrowser();

  fireEvent(webView, 'progress', 1);

  expect(screen.queryByLabelText('Loading page')).not.toBeOnTheScreen();
});

test('disables "Previous page" on the first page', async () => {
  await openBrowser();

  expect(getButton('Previous page')).toBeDisabled();
});

test('goes back to the previous page', async () => {
  const {services, user, webView} = await openBrowser();
  fireEvent(webView, 'navigationChange', NEXT_PAGE);

  await user.press(getButton('Previous page'));

  expect(services.WebView.goBack).toHaveBeenCalledTimes(1);
});

testOnAndroid('goes to the previous page with the back button', async () => {
  const {services, webView} = await openBrowser();
  fireEvent(webView, 'navigationChange', NEXT_PAGE);

  await pressAndroidBack();

  expect(services.WebView.goBack).toHaveBeenCalledTimes(1);
});

test('shares the current page', async () => {
  const {services, user, webView} = await openBrowser();
  fireEvent(webView, 'navigationChange', NEXT_PAGE);

  await user.press(getButton('Share page'));

  expect(services.share.shareLink).toHaveBeenCalledWith({
    url: NEXT_PAGE.url,
    title: 'Your cart',
  });
});

test('offers the system browser when the page fails', async () => {
  const {services, user, webView} = await openBrowser();
  fireEvent(webView, 'error');

  await user.press(getButton('Open in browser'));

  expect(services.links.openInBrowser).toHaveBeenCalledWith(PRODUCT_URL);
});

test('loads a failed page again', async () => {
  const {user, webView} = await openBrowser();
  fireEvent(webView, 'error');

  await user.press(getButton('Try again'));

  expect(screen.getByTestId('web-view')).toHaveProp('url', PRODUCT_URL);
});

test('returns to Results on Close', async () => {
  const {user} = await openBrowser();

  await user.press(getButton('Close'));

  expect(screen.queryByTestId('web-view')).not.toBeOnTheScreen();
});
