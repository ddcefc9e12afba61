// In a wide window, public/index.html shrinks the page to a phone. React Native
// for Web reads `Dimensions` from `visualViewport`, so that reports the page's size.
const page = document.documentElement;

Object.defineProperty(window, 'visualViewport', {
  value: {
    scale: 1,
    get width() {
      return page.offsetWidth;
    },
    get height() {
      return page.offsetHeight;
    },
    addEventListener: window.addEventListener.bind(window),
    removeEventListener: window.removeEventListener.bind(window),
  },
});
