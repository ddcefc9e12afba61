import {convertHexToHsl} from '@huelark/core/color/conversion';
import {createFakeApi} from '@huelark/core/testing/createFakeApi';
import {screen} from '@testing-library/react-native';

import {advanceTime} from '../src/testing/advanceTime';
import {renderApp} from '../src/testing/renderApp';

test('keeps lightness between 30% and 75% over 20 refreshes', async () => {
  const {user} = await renderApp({api: createFakeApi({productCount: 2})});
  const shownColors = [];

  for (let tapCount = 0; tapCount < 20; tapCount += 1) {
    await user.press(screen.getByLabelText('Shop a random color'));
    await advanceTime();
    shownColors.push(screen.getByText(/^#[0-9A-F]{6}$/).props.children);
  }

  const lightnesses = shownColors.map(hex => convertHexToHsl(hex).lightness);
  expect(new Set(shownColors).size).toBeGreaterThan(1);
  expect(Math.min(...lightnesses)).toBeGreaterThanOrEqual(30);
  expect(Math.max(...lightnesses)).toBeLessThanOrEqual(75);
});
