import {fireEvent, screen} from '@testing-library/react-native';

import {renderRoute} from '../src/testing/renderRoute';

// The server applies the limit of ΔE 12; e2e/phone/pick-color.spec.js checks it there.
async function shopTypedColor() {
  const app = await renderRoute('Pick Color');
  fireEvent.changeText(screen.getByLabelText('Hex code'), '#1a2b3c');
  await app.pressByName('Shop this color');
  return app;
}

test('shows one section headed by swatch #1A2B3C', async () => {
  await shopTypedColor();

  expect(screen.getByRole('heading', {name: /#1A2B3C/})).toBeOnTheScreen();
  expect(screen.getByTestId('section-swatch')).toHaveStyle({
    backgroundColor: '#1A2B3C',
  });
});

test('lists the products that the server matches to #1A2B3C', async () => {
  const {api} = await shopTypedColor();

  expect(api.getRequests('/products')[0].query.colors).toBe('1A2B3C');
  expect(screen.getByText('Item 1 in 1A2B3C')).toBeOnTheScreen();
});
