import {isWebUrl} from './webUrl.js';

test.each([
  ['https://store.example/tie', true],
  ['HTTP://store.example', true],
  ['tel:5550100', false],
  ['file:///etc/hosts', false],
  ['https://', false],
])('isWebUrl(%j) is %s', (url, expected) => {
  expect(isWebUrl(url)).toBe(expected);
});
