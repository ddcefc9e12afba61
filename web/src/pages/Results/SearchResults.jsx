import {getColorName} from '@huelark/core/color/names';
import {useState} from 'react';

import ColorDots from './ColorDots';
import ColorSection from './ColorSection';
import FilterChips from './FilterChips';
import SchemePanel from './SchemePanel';
import styles from './SearchResults.module.css';
import useVisibleColor from './useVisibleColor';
import Dialog from '../../components/Dialog';

export default function SearchResults({colors, sections}) {
  const visibleColor = useVisibleColor(colors);
  const [harmoniesColor, setHarmoniesColor] = useState(null);
  const isPalette = colors.length > 1;

  return (
    <>
      {isPalette && <ColorDots colors={colors} visibleColor={visibleColor} />}
      <FilterChips />
      <div className={styles.columns}>
        {/* First in the tab order, because the grid keeps growing. */}
        <aside
          aria-label="Harmonies"
          className={styles.harmonies}
          data-palette={isPalette}>
          <h2>Goes well with {getColorName(visibleColor).toLowerCase()}</h2>
          <SchemePanel colorHex={visibleColor} />
        </aside>
        <div className={styles.sections}>
          {sections.map(section => (
            <ColorSection
              isLast={section === sections.at(-1)}
              key={section.colorHex}
              onShowHarmonies={setHarmoniesColor}
              section={section}
            />
          ))}
        </div>
      </div>
      {harmoniesColor && (
        <Dialog
          onClose={() => setHarmoniesColor(null)}
          title={`Goes well with ${getColorName(harmoniesColor).toLowerCase()}`}>
          <SchemePanel colorHex={harmoniesColor} />
        </Dialog>
      )}
    </>
  );
}
