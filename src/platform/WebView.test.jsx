// Runs react-native-webview's own component against a mock of its native view.
import {act, render, screen} from '@testing-library/react-native';
import {Linking, NativeModules, Platform} from 'react-native';

const shouldStartLoadWithLockIdentifier = jest.fn();
NativeModules.RNCWebViewModule = {shouldStartLoadWithLockIdentifier};

// The library reads its native module when it loads.
const WebView = require('./WebView').default;

const PAGE_URL = 'https://store.example/tie';

function queryNativeView() {
  return screen.UNSAFE_queryByType('RNCWebView');
}

function emitNativeEvent(propName, nativeEvent = {}) {
  let isDefaultPrevented = false;
  act(() =>
    queryNativeView().props[propName]({
      nativeEvent,
      persist() {},
      preventDefault: () => (isDefaultPrevented = true),
      isDefaultPrevented: () => isDefaultPrevented,
    }),
  );
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['https://store.example/cart', true, true],
  ['about:blank', false, true],
  ['data:text/html,page', true, false],
  ['file:///etc/hosts', true, false],
  ['itms-apps://apps.example', false, false],
])(
  'for %s with isTopFrame %s, shouldStart is %s',
  (url, isTopFrame, shouldStart) => {
    render(<WebView url={PAGE_URL} />);

    emitNativeEvent('onShouldStartLoadWithRequest', {
      url,
      isTopFrame,
      lockIdentifier: 1,
    });

    expect(shouldStartLoadWithLockIdentifier).toHaveBeenCalledWith(
      shouldStart,
      1,
    );
  },
);

test('does not let a page launch another app', () => {
  render(<WebView url={PAGE_URL} />);

  emitNativeEvent('onShouldStartLoadWithRequest', {
    url: 'tel:5550100',
    isTopFrame: true,
    lockIdentifier: 1,
  });

  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('reports an error instead of loading an initial URL of another scheme', () => {
  const onError = jest.fn();

  render(<WebView url="file:///etc/hosts" onError={onError} />);

  expect(queryNativeView()).toBeNull();
  expect(onError).toHaveBeenCalledTimes(1);
});

test("passes UIScrollView's normal deceleration rate as a number", () => {
  render(<WebView url={PAGE_URL} />);

  expect(queryNativeView().props.decelerationRate).toBe(0.998);
});

test('reports progress', () => {
  const onProgress = jest.fn();
  render(<WebView url={PAGE_URL} onProgress={onProgress} />);

  emitNativeEvent('onLoadingProgress', {progress: 0.4});

  expect(onProgress).toHaveBeenCalledWith(0.4);
});

test('reports navigation', () => {
  const onNavigationChange = jest.fn();
  const state = {url: PAGE_URL, title: 'Silk tie', canGoBack: true};
  render(<WebView url={PAGE_URL} onNavigationChange={onNavigationChange} />);

  emitNativeEvent('onLoadingFinish', {...state, loading: false});

  expect(onNavigationChange).toHaveBeenCalledWith(state);
});

test("reports a load failure without the library's error view", () => {
  const onError = jest.fn();
  render(<WebView url={PAGE_URL} onError={onError} />);

  emitNativeEvent('onLoadingError', {
    code: -1003,
    description: 'Host not found',
  });

  expect(onError).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Error loading page')).toBeNull();
});

test.each([
  [404, 1],
  [500, 1],
  [403, 0],
])('for status %i, calls onError %i times', (statusCode, callCount) => {
  const onError = jest.fn();
  render(<WebView url={PAGE_URL} onError={onError} />);

  emitNativeEvent('onHttpError', {statusCode});

  expect(onError).toHaveBeenCalledTimes(callCount);
});

test('reports the end of the render process', () => {
  const onError = jest.fn();
  render(<WebView onError={onError} url={PAGE_URL} />);

  emitNativeEvent(
    Platform.select({
      ios: 'onContentProcessDidTerminate',
      android: 'onRenderProcessGone',
    }),
  );

  expect(onError).toHaveBeenCalledTimes(1);
});
