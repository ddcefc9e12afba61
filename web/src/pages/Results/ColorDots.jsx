import {getColorName} from '@huelark/core/color/names';
import {useEffect, useRef} from 'react';

import styles from './ColorDots.module.css';
import {getSectionId} from './useVisibleColor';
import IconButton from '../../components/IconButton';
import Swatch from '../../components/Swatch';

function jumpToSection(colorHex) {
  const section = document.getElementById(getSectionId(colorHex));
  section.scrollIntoView();
  section.focus({preventScroll: true});
}

export default function ColorDots({colors, visibleColor}) {
  const rowRef = useRef(null);

  useEffect(() => {
    const row = rowRef.current;
    const dot = row.children[colors.indexOf(visibleColor)];
    row.scrollLeft = dot.offsetLeft + (dot.offsetWidth - row.clientWidth) / 2;
  }, [colors, visibleColor]);

  return (
    <nav
      aria-label="Colors in this search"
      className={styles.dots}
      ref={rowRef}>
      {colors.map(colorHex => (
        <IconButton
          aria-current={colorHex === visibleColor}
          key={colorHex}
          label={getColorName(colorHex)}
          onClick={() => jumpToSection(colorHex)}>
          <Swatch colorHex={colorHex} size={28} />
        </IconButton>
      ))}
    </nav>
  );
}
