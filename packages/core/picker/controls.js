import {convertHsvToHex} from './hsv.js';
import {selectCurrentSearch} from '../history/selectors.js';

const DEFAULT_HEX = '#3366CC';

const SLIDERS = [
  {component: 'saturation', label: 'Saturation'},
  {component: 'brightness', label: 'Brightness'},
];

export const PICKER_TABS = [
  {slug: 'wheel', name: 'Wheel'},
  {slug: 'photo', name: 'Photo'},
];

/** The picker opens on the first color of the current search. */
export const selectInitialPickerHex = state =>
  selectCurrentSearch(state)?.colors[0] ?? DEFAULT_HEX;

/** Returns `{component, label, percent, gradientHexes}` for each slider under the wheel. */
export function listSliders(hsv) {
  return SLIDERS.map(({component, label}) => ({
    component,
    label,
    percent: Math.round(hsv[component]),
    gradientHexes: [0, 100].map(percent =>
      convertHsvToHex({...hsv, [component]: percent}),
    ),
  }));
}
