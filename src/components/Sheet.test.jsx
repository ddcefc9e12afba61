import {act, screen} from '@testing-library/react-native';
import {createRef} from 'react';

import Sheet from './Sheet';
import {pressAndroidBack, testOnAndroid} from '../testing/androidBack';
import {renderWithProviders} from '../testing/renderWithProviders';

async function renderOpenSheet() {
  const ref = createRef();
  const {user} = await renderWithProviders(<Sheet ref={ref} title="Options" />);
  act(() => ref.current.open());
  return {ref, user};
}

test('closes with its Close button', async () => {
  const {user} = await renderOpenSheet();

  await user.press(screen.getByRole('button', {name: 'Close'}));

  expect(screen.queryByText('Options')).not.toBeOnTheScreen();
});

test('runs afterClose only once the sheet has closed', async () => {
  const {ref} = await renderOpenSheet();
  const afterClose = jest.fn(() => screen.queryByText('Options'));

  act(() => ref.current.close(afterClose));

  expect(afterClose).toHaveReturnedWith(null);
});

testOnAndroid('closes with the back button', async () => {
  await renderOpenSheet();

  await pressAndroidBack();

  expect(screen.queryByText('Options')).not.toBeOnTheScreen();
});
