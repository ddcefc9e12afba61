import {convertHsvToHex} from '@huelark/core/picker/hsv';

import styles from './ColorSliders.module.css';

const SLIDERS = [
  {component: 'saturation', label: 'Saturation'},
  {component: 'brightness', label: 'Brightness'},
];

export default function ColorSliders({hsv, onChange}) {
  return (
    <div className={styles.sliders}>
      {SLIDERS.map(({component, label}) => {
        const endColors = [0, 100].map(value =>
          convertHsvToHex({...hsv, [component]: value}),
        );
        return (
          <label className={styles.slider} key={component}>
            {label}
            <input
              onChange={event =>
                onChange({[component]: event.target.valueAsNumber})
              }
              style={{'--track': `linear-gradient(to right, ${endColors})`}}
              type="range"
              value={Math.round(hsv[component])}
            />
          </label>
        );
      })}
    </div>
  );
}
