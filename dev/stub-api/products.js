import {assertOneOf, createValidationError} from './errors.js';
import {getImagePath, getProductPath} from '../demo-stores/catalog/products.js';
import {MAX_DELTA_E, rankByColor} from '../demo-stores/catalog/similarity.js';

const MAX_COLOR_COUNT = 12;
const DEPARTMENTS = ['women', 'men', 'kids'];

export const CATEGORIES = [
  {slug: 'clothing', name: 'Clothing'},
  {slug: 'shoes', name: 'Shoes'},
  {slug: 'accessories', name: 'Accessories'},
  {slug: 'nail_polish', name: 'Nail polish'},
  {slug: 'makeup', name: 'Makeup'},
  {slug: 'fabric', name: 'Fabric'},
  {slug: 'yarn', name: 'Yarn'},
  {slug: 'home', name: 'Home'},
  {slug: 'other', name: 'Other'},
];

/** Answers `GET /products` by scanning `products`. */
export function searchProducts(products, query, origin) {
  const page = parseInteger('page', query.page ?? 1, Infinity);
  const limit = parseInteger('limit', query.limit ?? 24, 100);
  const candidates = products.filter(createFilter(query));

  const sections = parseColors(query.colors).map(colorHex => {
    const matches = rankByColor(candidates, colorHex, MAX_DELTA_E);
    return {
      colorHex,
      products: matches
        .slice((page - 1) * limit, page * limit)
        .map(match => serializeMatch(match, origin)),
      nextPage: matches.length > page * limit ? page + 1 : null,
    };
  });
  return {sections};
}

export function parseHexColor(parameter, value) {
  if (!/^#?[0-9A-F]{6}$/i.test(value)) {
    throw createValidationError(parameter, value, 'a color such as #3366CC');
  }
  return `#${value.slice(-6).toUpperCase()}`;
}

function splitList(value) {
  return value ? String(value).split(',') : [];
}

function parseColors(value) {
  const colors = splitList(value);
  if (colors.length < 1 || colors.length > MAX_COLOR_COUNT) {
    throw createValidationError(
      'colors',
      value,
      `1 to ${MAX_COLOR_COUNT} colors`,
    );
  }
  return colors.map(color => parseHexColor('colors', color));
}

function parseInteger(parameter, value, max) {
  const integer = Number(value);
  if (!Number.isInteger(integer) || integer < 1 || integer > max) {
    throw createValidationError(parameter, value, `an integer in [1, ${max}]`);
  }
  return integer;
}

function createFilter(query) {
  const retailers = splitList(query.retailers);
  const categories = splitList(query.categories);
  for (const category of categories) {
    assertOneOf(
      'categories',
      category,
      CATEGORIES.map(({slug}) => slug),
    );
  }
  const {department} = query;
  if (department) {
    assertOneOf('department', department, DEPARTMENTS);
  }
  return product =>
    (retailers.length === 0 || retailers.includes(product.store.slug)) &&
    (categories.length === 0 || categories.includes(product.item.category)) &&
    (!department || !product.department || product.department === department);
}

function serializeMatch({product, deltaE}, origin) {
  return {
    id: `${product.store.slug}-${product.id}`,
    title: product.title,
    retailer: product.store.name,
    priceAmount: product.price,
    currency: 'USD',
    imageUrl: origin + getImagePath(product),
    productUrl: origin + getProductPath(product),
    colorHex: product.colorHex,
    category: product.item.category,
    deltaE: Number(deltaE.toFixed(1)),
  };
}
