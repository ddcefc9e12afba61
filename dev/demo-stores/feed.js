import {stringify} from 'csv-stringify/sync';

import {
  getFeedColor,
  getImagePath,
  getProductPath,
} from './catalog/products.js';

const AUDIENCES = {
  women: {gender: 'female', age_group: 'adult'},
  men: {gender: 'male', age_group: 'adult'},
  kids: {gender: 'unisex', age_group: 'kids'},
};

/** Returns a tab-separated Google Merchant Center feed whose URLs start with `origin`. */
export function formatFeed(products, origin) {
  const rows = products.map(product => ({
    id: product.id,
    item_group_id: product.styleId,
    title: product.title,
    description: product.item.description,
    link: origin + getProductPath(product),
    image_link: origin + getImagePath(product),
    availability: 'in_stock',
    price: `${product.price.toFixed(2)} USD`,
    brand: product.store.name,
    color: getFeedColor(product),
    google_product_category: product.item.productType,
    product_type: product.item.productType.split(' > ').at(-1),
    gender: '',
    age_group: '',
    ...AUDIENCES[product.department],
  }));
  return stringify(rows, {header: true, delimiter: '\t'});
}
