// Constructing a formatter costs far more than using one, and a grid shows few currencies.
const formattersByCurrency = new Map();

/** Formats a product's price in the device's locale. */
export function formatPrice({priceAmount, currency}) {
  if (!formattersByCurrency.has(currency)) {
    formattersByCurrency.set(
      currency,
      new Intl.NumberFormat(undefined, {style: 'currency', currency}),
    );
  }
  return formattersByCurrency.get(currency).format(priceAmount);
}
