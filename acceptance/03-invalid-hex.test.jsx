import {HEX_ERROR_MESSAGE} from '@huelark/core/color/hex';
import {fireEvent, screen} from '@testing-library/react-native';

import {renderRoute} from '../src/testing/renderRoute';

beforeEach(async () => {
  await renderRoute('Pick Color');
  fireEvent.changeText(screen.getByLabelText('Hex code'), '#12345');
});

test('shows an inline error for #12345', () => {
  expect(screen.getByRole('alert')).toHaveTextContent(HEX_ERROR_MESSAGE);
});

test('disables Shop for #12345', () => {
  expect(screen.getByRole('button', {name: 'Shop this color'})).toBeDisabled();
});

test('enables Shop again once the value is complete', () => {
  fireEvent.changeText(screen.getByLabelText('Hex code'), '#123456');

  expect(screen.queryByText(HEX_ERROR_MESSAGE)).not.toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Shop this color'})).toBeEnabled();
});
