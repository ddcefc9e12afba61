import {render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';

import FatalErrorBoundary from './FatalErrorBoundary';

afterEach(() => jest.restoreAllMocks());

test('renders its children', () => {
  render(<Text>Shop</Text>, {wrapper: FatalErrorBoundary});

  expect(screen.getByText('Shop')).toBeOnTheScreen();
});

test('passes a render error to the global handler as fatal', () => {
  const globalHandler = jest.fn();
  jest.spyOn(ErrorUtils, 'getGlobalHandler').mockReturnValue(globalHandler);
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('Render failed');
  function FailingComponent() {
    throw error;
  }

  render(<FailingComponent />, {wrapper: FatalErrorBoundary});

  expect(globalHandler).toHaveBeenCalledWith(error, true);
});
