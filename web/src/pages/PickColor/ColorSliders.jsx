import {listSliders} from '@huelark/core/picker/controls';

import styles from './ColorSliders.module.css';

export default function ColorSliders({hsv, onChange}) {
  return (
    <div className={styles.sliders}>
      {listSliders(hsv).map(({component, label, percent, gradientHexes}) => (
        <label className={styles.slider} key={component}>
          {label}
          <input
            onChange={event =>
              onChange({[component]: event.target.valueAsNumber})
            }
            style={{'--track': `linear-gradient(to right, ${gradientHexes})`}}
            type="range"
            value={percent}
          />
        </label>
      ))}
    </div>
  );
}
