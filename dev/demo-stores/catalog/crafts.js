const MATERIALS =
  'Arts & Entertainment > Hobbies & Creative Arts > Arts & Crafts > Art & Crafting Materials';

export const FABRIC_ITEMS = [
  {
    image: 'satin',
    productType: `${MATERIALS} > Textiles > Fabric`,
    description:
      'A fluid drape and a soft luster, for dresses, blouses and linings. 45 inches wide.',
    styles: [
      ['bolt-bobbin', null, 'Silk charmeuse, per yard', 38],
      ['bolt-bobbin', null, 'Crepe-back satin, per yard', 16.5],
      ['bolt-bobbin', null, 'Viscose satin, per yard', 19],
    ],
  },
  {
    image: 'linen',
    productType: `${MATERIALS} > Textiles > Fabric`,
    description:
      'A midweight plain weave that gets softer with every wash. 56 inches wide.',
    styles: [
      ['bolt-bobbin', null, 'Washed linen, per yard', 22],
      ['bolt-bobbin', null, 'Linen-cotton, per yard', 15.5],
      ['bolt-bobbin', null, 'Hemp canvas, per yard', 24],
    ],
  },
];

export const YARN_ITEMS = [
  {
    image: 'yarn-ball',
    productType: `${MATERIALS} > Crafting Fibers > Yarn`,
    description: 'A round, springy yarn with clear stitch definition. 100 g.',
    styles: [
      ['bolt-bobbin', null, 'Merino worsted yarn', 12.5],
      ['bolt-bobbin', null, 'Chunky wool yarn', 14],
      ['bolt-bobbin', null, 'Organic cotton yarn', 8.5],
    ],
  },
  {
    image: 'yarn-hank',
    productType: `${MATERIALS} > Crafting Fibers > Yarn`,
    description:
      'Dyed in small batches, so buy enough for your whole project. 100 g.',
    styles: [
      ['bolt-bobbin', null, 'Kettle-dyed DK yarn', 26],
      ['bolt-bobbin', null, 'Alpaca sport yarn', 21],
      ['bolt-bobbin', null, 'Highland aran yarn', 17.5],
    ],
  },
];
