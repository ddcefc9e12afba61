import {getTextColor} from '@huelark/core/color/contrast';
import {Check} from 'lucide-react';

import styles from './ShadeGrid.module.css';

/** Named color tiles. With `onSelect`, each is a toggle button. */
export default function ShadeGrid({shades, selectedHex, onSelect}) {
  return (
    <ul className={styles.grid}>
      {shades.map(({colorHex, name}, index) => {
        const isSelected = colorHex === selectedHex;
        const content = (
          <>
            <span className={styles.tile} style={{background: colorHex}}>
              {isSelected && <Check color={getTextColor(colorHex)} />}
            </span>
            {name}
          </>
        );
        return (
          <li key={index}>
            {onSelect ? (
              <button
                aria-pressed={isSelected}
                onClick={() => onSelect(colorHex)}>
                {content}
              </button>
            ) : (
              content
            )}
          </li>
        );
      })}
    </ul>
  );
}
