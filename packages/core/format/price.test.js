import {formatPrice} from './price.js';

test.each([
  [{priceAmount: 39.5, currency: 'USD'}, /39[.,]50/],
  [{priceAmount: 900, currency: 'JPY'}, /^\D*900\D*$/],
])(
  'formats %j with the decimals of its currency',
  (product, expectedPattern) => {
    expect(formatPrice(product)).toMatch(expectedPattern);
  },
);
