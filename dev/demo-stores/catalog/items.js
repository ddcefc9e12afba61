import {ACCESSORY_ITEMS, SHOE_ITEMS} from './accessories.js';
import {APPAREL_ITEMS} from './apparel.js';
import {MAKEUP_ITEMS, NAIL_POLISH_ITEMS} from './beauty.js';
import {FABRIC_ITEMS, YARN_ITEMS} from './crafts.js';
import {HOME_ITEMS} from './home.js';

const ITEMS_BY_CATEGORY = {
  clothing: APPAREL_ITEMS,
  shoes: SHOE_ITEMS,
  accessories: ACCESSORY_ITEMS,
  nail_polish: NAIL_POLISH_ITEMS,
  makeup: MAKEUP_ITEMS,
  fabric: FABRIC_ITEMS,
  yarn: YARN_ITEMS,
  home: HOME_ITEMS,
};

/**
 * An item is one drawing and the styles that are sold with it:
 * - `image`: the name of a file in `studio/drawings/`
 * - `productType`: a path in Google's product taxonomy
 * - `shades`: a key of `SHADE_RANGES`
 * - `productCount`: the number of colors, over all its styles
 * - `styles`: rows of [store slug, department, name, price in USD]
 */
export const ITEMS = Object.entries(ITEMS_BY_CATEGORY).flatMap(
  ([category, items]) =>
    items.map(item => ({category, shades: 'any', productCount: 300, ...item})),
);
