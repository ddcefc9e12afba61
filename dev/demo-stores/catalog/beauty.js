const COSMETICS = 'Health & Beauty > Personal Care > Cosmetics';

export const NAIL_POLISH_ITEMS = [
  {
    image: 'polish',
    productType: `${COSMETICS} > Nail Care > Nail Polishes`,
    description:
      'Opaque in two coats, with a gel-like shine and no lamp needed. 0.5 fl oz.',
    styles: [
      ['lacquer-room', null, 'Gel shine nail polish', 11.5],
      ['lacquer-room', null, 'Long-wear nail polish', 13],
      ['lacquer-room', null, 'One-coat nail polish', 12],
    ],
  },
  {
    image: 'round-polish',
    productType: `${COSMETICS} > Nail Care > Nail Polishes`,
    description:
      'A plant-based crème formula with a wide brush. Dry in a minute. 0.4 fl oz.',
    styles: [
      ['lacquer-room', null, 'Crème nail lacquer', 16],
      ['lacquer-room', null, 'Quick-dry nail lacquer', 14],
      ['lacquer-room', null, 'High-gloss nail lacquer', 15],
    ],
  },
];

export const MAKEUP_ITEMS = [
  {
    image: 'lipstick',
    productType: `${COSMETICS} > Makeup > Lip Makeup > Lipstick`,
    shades: 'lip',
    productCount: 90,
    description:
      'Full color in one stroke, with shea butter for comfort. The case is refillable.',
    styles: [
      ['lacquer-room', null, 'Satin lipstick', 24],
      ['lacquer-room', null, 'Cream lipstick', 22],
      ['lacquer-room', null, 'Long-wear lipstick', 26],
      ['lacquer-room', null, 'Hydrating lipstick', 22],
    ],
  },
  {
    image: 'blush',
    productType: `${COSMETICS} > Makeup > Face Makeup > Blushes & Bronzers`,
    shades: 'cheek',
    productCount: 48,
    description:
      'A finely milled powder that builds from a hint of color to a full flush.',
    styles: [
      ['lacquer-room', null, 'Silk powder blush', 26],
      ['lacquer-room', null, 'Baked blush', 28],
      ['lacquer-room', null, 'Soft matte blush', 24],
    ],
  },
];
