import {parseHex} from '../color/hex.js';
import {MAX_COLOR_COUNT} from '../links/shareLink.js';
import {DEPARTMENTS} from '../settings/departments.js';

const isString = value => typeof value === 'string';
const isHex = value => isString(value) && parseHex(value) === value;
const isTimestamp = value =>
  isString(value) && !Number.isNaN(Date.parse(value));
const isListOf = (list, isItem) => Array.isArray(list) && list.every(isItem);
const isColorList = colors =>
  isListOf(colors, isHex) &&
  colors.length > 0 &&
  colors.length <= MAX_COLOR_COUNT;
const isSlug = value => isString(value) && /^[a-z]+(_[a-z]+)*$/.test(value);
const isDepartment = value => DEPARTMENTS.some(({slug}) => slug === value);
const isOption = option => isString(option?.slug) && isString(option.name);

const isSearch = search =>
  isString(search?.id) &&
  isColorList(search.colors) &&
  isTimestamp(search.createdAt);

const isProfile = profile =>
  isString(profile?.id) &&
  isString(profile.label) &&
  isColorList(profile.palette) &&
  isSlug(profile.subSeason) &&
  (!profile.department || isDepartment(profile.department)) &&
  isTimestamp(profile.createdAt);

/**
 * The stored format of each persisted slice.
 *
 * `migrations[n]` converts version n + 1 to version n + 2, so the current version is
 * `migrations.length + 1`. `isValid` checks the current version. `lists` names the lists whose
 * intact items survive when another item is corrupt.
 */
export const STORED_FORMATS = {
  install: {migrations: [], isValid: state => isString(state.id)},
  settings: {
    migrations: [],
    lists: {disabledRetailers: isString, disabledCategories: isString},
    isValid: state => isDepartment(state.department),
  },
  filterOptions: {
    migrations: [],
    lists: {retailers: isOption, categories: isOption},
  },
  history: {
    migrations: [],
    lists: {searches: isSearch},
    isValid: state => Number.isInteger(state.index),
  },
  profiles: {migrations: [], lists: {items: isProfile}},
  feedback: {
    migrations: [],
    lists: {queue: item => isString(item?.id) && isString(item.text)},
  },
};
