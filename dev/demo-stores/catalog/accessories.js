const SHOES = 'Apparel & Accessories > Shoes';
const ACCESSORIES = 'Apparel & Accessories > Clothing Accessories';

export const SHOE_ITEMS = [
  {
    image: 'sneaker',
    productType: `${SHOES} > Sneakers`,
    description:
      'A low-top with a cushioned footbed, cotton laces and a stitched rubber sole.',
    styles: [
      ['northgate', 'men', 'Suede court sneaker', 135],
      ['daybreak', 'women', 'Low-top sneaker', 64.5],
      ['daybreak', 'men', 'Everyday sneaker', 64.5],
      ['little-tern', 'kids', 'Kids’ lace-up sneaker', 39],
    ],
  },
  {
    image: 'pump',
    productType: `${SHOES} > Heels`,
    description: 'A pointed toe and a slim heel, with a padded leather insole.',
    styles: [
      ['fennel-finch', 'women', 'Patent leather pump', 158],
      ['fennel-finch', 'women', 'Pointed-toe pump', 138],
      ['daybreak', 'women', 'Gloss stiletto pump', 69.5],
    ],
  },
  {
    image: 'boot',
    productType: `${SHOES} > Boots`,
    shades: 'muted',
    description:
      'Elastic side panels and a pull tab make it easy to get on. Grippy rubber sole.',
    styles: [
      ['northgate', 'men', 'Leather Chelsea boot', 210],
      ['fennel-finch', 'women', 'Chelsea ankle boot', 188],
      ['little-tern', 'kids', 'Kids’ Chelsea boot', 44],
    ],
  },
];

export const ACCESSORY_ITEMS = [
  {
    image: 'tie',
    productType: `${ACCESSORIES} > Neckties`,
    description:
      'Woven silk with a wool interlining for a full knot. 3 inches at its widest.',
    styles: [
      ['northgate', 'men', 'Silk twill tie', 68],
      ['northgate', 'men', 'Silk repp tie', 72],
      ['daybreak', 'men', 'Classic woven tie', 29.5],
    ],
  },
  {
    image: 'handbag',
    productType: 'Apparel & Accessories > Handbags, Wallets & Cases > Handbags',
    description:
      'Pebbled leather with a rolled handle, a brass clasp and room for the essentials.',
    styles: [
      ['fennel-finch', 'women', 'Leather top-handle bag', 228],
      ['fennel-finch', 'women', 'Pebbled leather satchel', 198],
      ['daybreak', 'women', 'Mini flap handbag', 59.5],
    ],
  },
  {
    image: 'backpack',
    productType: 'Luggage & Bags > Backpacks',
    description:
      'Hard-wearing canvas with a leather base, a zip pocket and a padded sleeve inside.',
    styles: [
      ['northgate', 'men', 'Canvas daypack', 110],
      ['daybreak', null, 'Campus backpack', 54.5],
      ['little-tern', 'kids', 'Kids’ school backpack', 36],
    ],
  },
  {
    image: 'cap',
    productType: `${ACCESSORIES} > Hats`,
    description:
      'Six panels of washed cotton twill, a curved brim and an adjustable strap.',
    styles: [
      ['northgate', 'men', 'Washed twill cap', 35],
      ['daybreak', null, 'Cotton baseball cap', 19.5],
      ['little-tern', 'kids', 'Kids’ baseball cap', 14],
    ],
  },
  {
    image: 'beanie',
    productType: `${ACCESSORIES} > Hats`,
    description:
      'A deep rib knit with a turn-up cuff. Soft enough to wear all day.',
    styles: [
      ['northgate', 'men', 'Merino rib beanie', 45],
      ['fennel-finch', 'women', 'Cashmere beanie', 68],
      ['daybreak', null, 'Rib-knit beanie', 22.5],
      ['little-tern', 'kids', 'Kids’ rib beanie', 15],
    ],
  },
  {
    image: 'scarf',
    productType: `${ACCESSORIES} > Scarves & Shawls`,
    description:
      'Brushed for softness and finished with a twisted fringe. 12 by 72 inches.',
    styles: [
      ['fennel-finch', 'women', 'Cashmere fringe scarf', 98],
      ['northgate', 'men', 'Lambswool scarf', 65],
      ['daybreak', null, 'Brushed woven scarf', 29.5],
    ],
  },
];
