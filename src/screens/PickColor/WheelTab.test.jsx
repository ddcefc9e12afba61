import {formatPrice} from '@huelark/core/format/price';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {flushUpdates} from '../../testing/advanceTime';
import {renderRoute} from '../../testing/renderRoute';
import {renderSearch} from '../../testing/renderSearch';

// Every render of a product card formats one price.
jest.mock('@huelark/core/format/price', () => {
  const actual = jest.requireActual('@huelark/core/format/price');
  return {...actual, formatPrice: jest.fn(actual.formatPrice)};
});

// Points on a wheel of 300 pt.
const RING_TOP = {x: 150, y: 20};
const RING_BOTTOM = {x: 150, y: 280};
const CENTER = {x: 150, y: 150};

const getHexField = () => screen.getByLabelText('Hex code');

async function dragOnWheel(start, ...points) {
  fireEvent(screen.getByLabelText('Hue'), 'layout', {
    nativeEvent: {layout: {width: 300, height: 300}},
  });
  await act(async () =>
    fireGestureHandler(getByGestureTestId('wheel-pan'), [
      {state: State.BEGAN, ...start},
      {state: State.ACTIVE, ...start},
      ...points,
    ]),
  );
  await flushUpdates();
}

test('starts from the color of the current search', async () => {
  const {user} = await renderSearch(['#CC9933']);

  await user.press(screen.getByRole('button', {name: 'Pick Color'}));

  expect(getHexField()).toHaveDisplayValue('#CC9933');
});

test('changes only the hue when the ring is touched', async () => {
  await renderRoute('Pick Color');

  await dragOnWheel(RING_TOP);

  expect(getHexField()).toHaveDisplayValue('#CC3333');
});

test('stays on the square when a drag crosses the ring', async () => {
  await renderRoute('Pick Color');

  await dragOnWheel(CENTER, {x: 290, y: 10});

  expect(getHexField()).toHaveDisplayValue('#0055FF');
});

test('re-renders no product card while the wheel moves', async () => {
  const {user} = await renderSearch(['#3366CC']);
  await user.press(screen.getByRole('button', {name: 'Pick Color'}));
  await flushUpdates();
  const cardRenderCount = formatPrice.mock.calls.length;

  await dragOnWheel(RING_TOP, {x: 280, y: 150}, RING_BOTTOM);

  expect(getHexField()).toHaveDisplayValue('#33CCCC');
  expect(cardRenderCount).toBeGreaterThan(0);
  expect(formatPrice).toHaveBeenCalledTimes(cardRenderCount);
});

test.each([
  ['Saturation', 0, '#CCCCCC'],
  ['Brightness', 100, '#4080FF'],
])('sets %s to %d from its slider', async (label, value, expectedHex) => {
  await renderRoute('Pick Color');

  fireEvent(screen.getByLabelText(label), 'change', {nativeEvent: {value}});

  expect(getHexField()).toHaveDisplayValue(expectedHex);
});

test('steps the hue with a screen reader', async () => {
  await renderRoute('Pick Color');

  fireEvent(screen.getByLabelText('Hue'), 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });

  expect(screen.getByLabelText('Hue')).toHaveAccessibilityValue({now: 230});
});

test('keeps the hue when a gray is typed', async () => {
  await renderRoute('Pick Color');

  fireEvent.changeText(getHexField(), '#808080');

  expect(screen.getByLabelText('Hue')).toHaveAccessibilityValue({now: 220});
});

test('normalizes the hex text when the field loses focus', async () => {
  await renderRoute('Pick Color');

  fireEvent.changeText(getHexField(), ' cc9933 ');
  fireEvent(getHexField(), 'blur');

  expect(getHexField()).toHaveDisplayValue('#CC9933');
});

test('replaces invalid hex text when the wheel moves', async () => {
  await renderRoute('Pick Color');
  fireEvent.changeText(getHexField(), '#12');

  await dragOnWheel(RING_TOP);

  expect(screen.getByRole('button', {name: 'Shop this color'})).toBeEnabled();
});

test.each([
  ['#FFFFFF', '#000000'],
  ['#1A2B3C', '#FFFFFF'],
])('labels a %s button in %s', async (colorHex, expectedTextColor) => {
  await renderRoute('Pick Color');

  fireEvent.changeText(getHexField(), colorHex);

  expect(screen.getByText('Shop this color')).toHaveStyle({
    color: expectedTextColor,
  });
});
