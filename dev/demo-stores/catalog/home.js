export const HOME_ITEMS = [
  {
    image: 'pillow',
    productType: 'Home & Garden > Decor > Throw Pillows',
    description:
      'A piped cover with a hidden zip, over a plump feather insert. 20 inches square.',
    styles: [
      ['hearthwell', null, 'Piped linen pillow', 54],
      ['hearthwell', null, 'Cotton canvas pillow', 39],
      ['hearthwell', null, 'Woven throw pillow', 46],
    ],
  },
  {
    image: 'towels',
    productType: 'Home & Garden > Linens & Bedding > Towels',
    description:
      'Three thick, quick-drying towels in long-staple cotton terry.',
    styles: [
      ['hearthwell', null, 'Plush bath towel set', 78],
      ['hearthwell', null, 'Organic terry towel set', 89],
      ['hearthwell', null, 'Guest towel set', 42],
    ],
  },
  {
    image: 'lamp',
    productType: 'Home & Garden > Lighting > Lamps',
    description:
      'An enameled steel dome on a brass stem, for a warm pool of light. 16 inches tall.',
    styles: [
      ['hearthwell', null, 'Dome table lamp', 129],
      ['hearthwell', null, 'Enamel bedside lamp', 98],
      ['hearthwell', null, 'Mushroom table lamp', 145],
    ],
  },
  {
    image: 'vase',
    productType: 'Home & Garden > Decor > Vases',
    shades: 'glaze',
    productCount: 60,
    description:
      'Thrown and fluted by hand, then glazed inside and out. 9 inches tall.',
    styles: [
      ['kiln-lane', null, 'Fluted stoneware vase', 68],
      ['kiln-lane', null, 'Fluted bud vase', 38],
    ],
  },
  {
    image: 'mug',
    productType:
      'Home & Garden > Kitchen & Dining > Tableware > Drinkware > Mugs',
    shades: 'glaze',
    productCount: 60,
    description:
      'A glossy glaze over a bare clay foot. Safe in the dishwasher and the microwave.',
    styles: [
      ['kiln-lane', null, 'Stoneware mug', 28],
      ['kiln-lane', null, 'Breakfast mug', 32],
    ],
  },
];
