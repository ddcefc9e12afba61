const CLOTHING = 'Apparel & Accessories > Clothing';

/** Clothing items. `items.js` describes the fields. */
export const APPAREL_ITEMS = [
  {
    image: 'dress',
    productType: `${CLOTHING} > Dresses`,
    description:
      'A fitted bodice, a defined waist and a full skirt that moves with you. Fully lined.',
    styles: [
      ['fennel-finch', 'women', 'Fit-and-flare midi dress', 128],
      ['fennel-finch', 'women', 'Belted crepe dress', 148],
      ['daybreak', 'women', 'Sleeveless poplin dress', 59.5],
    ],
  },
  {
    image: 'kids-dress',
    productType: `${CLOTHING} > Dresses`,
    productCount: 150,
    description:
      'Puffed sleeves, a round collar and a gathered skirt made for twirling.',
    styles: [
      ['little-tern', 'kids', 'Kids’ twirl dress', 36],
      ['little-tern', 'kids', 'Kids’ collared party dress', 48],
    ],
  },
  {
    image: 'slip-dress',
    productType: `${CLOTHING} > Dresses`,
    description:
      'Cut on the bias so that it skims rather than clings, with fine adjustable straps.',
    styles: [
      ['fennel-finch', 'women', 'Silk slip dress', 168],
      ['fennel-finch', 'women', 'Bias-cut satin dress', 118],
      ['daybreak', 'women', 'Satin cami dress', 54.5],
    ],
  },
  {
    image: 'skirt',
    productType: `${CLOTHING} > Skirts`,
    description:
      'Fine pleats that hold their shape wash after wash, on a smooth waistband.',
    styles: [
      ['fennel-finch', 'women', 'Pleated midi skirt', 98],
      ['daybreak', 'women', 'Sunray pleat skirt', 49.5],
      ['little-tern', 'kids', 'Kids’ pleated skirt', 28],
    ],
  },
  {
    image: 'sweater',
    productType: `${CLOTHING} > Shirts & Tops > Sweaters`,
    description:
      'Warm without the weight, with raised cables and ribbed trim at the neck, cuffs and hem.',
    styles: [
      ['fennel-finch', 'women', 'Cable-knit sweater', 110],
      ['northgate', 'men', 'Lambswool cable sweater', 125],
      ['daybreak', 'women', 'Cotton cable sweater', 59.5],
      ['little-tern', 'kids', 'Kids’ cable sweater', 42],
    ],
  },
  {
    image: 't-shirt',
    productType: `${CLOTHING} > Shirts & Tops > T-Shirts`,
    description:
      'Soft combed cotton with a ribbed collar that keeps its shape. Pre-washed, so it won’t shrink.',
    styles: [
      ['northgate', 'men', 'Heavyweight pocket tee', 38],
      ['daybreak', 'men', 'Everyday pocket tee', 19.5],
      ['daybreak', 'women', 'Relaxed cotton tee', 19.5],
      ['little-tern', 'kids', 'Kids’ organic tee', 16],
    ],
  },
  {
    image: 'shirt',
    productType: `${CLOTHING} > Shirts & Tops > Shirts`,
    description:
      'Garment-washed cotton with a point collar, a chest pocket and a curved hem.',
    styles: [
      ['northgate', 'men', 'Washed oxford shirt', 88],
      ['northgate', 'men', 'Cotton poplin shirt', 79],
      ['fennel-finch', 'women', 'Relaxed linen shirt', 84],
      ['daybreak', 'men', 'Weekend shirt', 44.5],
    ],
  },
  {
    image: 'hoodie',
    productType: `${CLOTHING} > Shirts & Tops > Hoodies`,
    description:
      'Brushed fleece inside, with a lined hood, a pouch pocket and ribbed cuffs.',
    styles: [
      ['northgate', 'men', 'Loopback hoodie', 95],
      ['daybreak', 'women', 'Cloud fleece hoodie', 54.5],
      ['daybreak', 'men', 'Midweight hoodie', 54.5],
      ['little-tern', 'kids', 'Kids’ fleece hoodie', 34],
    ],
  },
  {
    image: 'blazer',
    shades: 'muted',
    productType: `${CLOTHING} > Outerwear > Coats & Jackets`,
    description:
      'Softly tailored, with notch lapels, two buttons and flap pockets. Fully lined.',
    styles: [
      ['fennel-finch', 'women', 'Tailored twill blazer', 198],
      ['fennel-finch', 'women', 'Linen-blend blazer', 178],
      ['northgate', 'men', 'Two-button blazer', 265],
    ],
  },
  {
    image: 'coat',
    shades: 'muted',
    productType: `${CLOTHING} > Outerwear > Coats & Jackets`,
    description:
      'Double-breasted and belted, in a tight weave that sheds light rain.',
    styles: [
      ['fennel-finch', 'women', 'Belted trench coat', 248],
      ['northgate', 'men', 'Gabardine trench coat', 320],
      ['daybreak', 'women', 'Classic trench coat', 118],
    ],
  },
  {
    image: 'overalls',
    productType: `${CLOTHING} > One-Pieces > Overalls`,
    description:
      'Soft corduroy with adjustable straps, a bib pocket and cuffs to let down as they grow.',
    styles: [
      ['little-tern', 'kids', 'Kids’ corduroy overalls', 44],
      ['little-tern', 'kids', 'Kids’ playground overalls', 38],
      ['daybreak', 'kids', 'Kids’ cord dungarees', 34.5],
    ],
  },
  {
    image: 'puffer',
    productType: `${CLOTHING} > Outerwear > Coats & Jackets`,
    description:
      'A water-repellent shell over recycled fill, with a stand collar and a full zip.',
    styles: [
      ['northgate', 'men', 'Ridgeline puffer jacket', 220],
      ['daybreak', 'women', 'Quilted puffer jacket', 98],
      ['little-tern', 'kids', 'Kids’ puffer jacket', 64],
    ],
  },
  {
    image: 'pants',
    shades: 'muted',
    productType: `${CLOTHING} > Pants`,
    description:
      'Cotton twill with a little stretch, slant pockets and a pressed, straight leg.',
    styles: [
      ['northgate', 'men', 'Straight-leg chinos', 89],
      ['fennel-finch', 'women', 'High-rise twill pants', 108],
      ['daybreak', 'men', 'Stretch chinos', 49.5],
      ['little-tern', 'kids', 'Kids’ twill pants', 29],
    ],
  },
];
