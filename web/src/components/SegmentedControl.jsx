import {useId} from 'react';

import styles from './SegmentedControl.module.css';

/** Radio buttons over `options` of `{slug, name}`. */
export default function SegmentedControl({label, options, value, onChange}) {
  const groupName = useId();

  return (
    <div aria-label={label} className={styles.control} role="radiogroup">
      {options.map(({slug, name}) => (
        <label className={styles.segment} key={slug}>
          <input
            checked={slug === value}
            name={groupName}
            onChange={() => onChange(slug)}
            type="radio"
          />
          {name}
        </label>
      ))}
    </div>
  );
}
