import {act, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {BackHandler, Platform} from 'react-native';

import Sheet from './Sheet';
import {renderWithProviders} from '../testing/renderWithProviders';

const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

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
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderOpenSheet();
  const [, pressBack] = addEventListener.mock.lastCall;

  act(() => {
    pressBack();
  });

  expect(screen.queryByText('Options')).not.toBeOnTheScreen();
});
