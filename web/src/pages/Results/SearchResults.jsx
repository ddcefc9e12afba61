import {getHarmoniesTitle} from '@huelark/core/search/text';
import {useState} from 'react';

import ColorDots from './ColorDots';
import ColorSection from './ColorSection';
import FilterChips from './FilterChips';
import SchemePanel from './SchemePanel';
import SearchError from './SearchError';
import styles from './SearchResults.module.css';
import UnsavedPaletteNotice from './UnsavedPaletteNotice';
import useVisibleColor from './useVisibleColor';
import Dialog from '../../components/Dialog';
import useFocusRecovery from '../../navigation/useFocusRecovery';

export default function SearchResults({
  title,
  colors,
  sections,
  unsavedPerson,
}) {
  const hasFailed = sections.every(section => section.status === 'failed');
  const visibleColor = useVisibleColor(colors, !hasFailed);
  const [harmoniesColor, setHarmoniesColor] = useState(null);
  const closeHarmonies = () => setHarmoniesColor(null);
  const isPalette = colors.length > 1;
  useFocusRecovery(hasFailed);
  useFocusRecovery(unsavedPerson);

  return (
    <>
      {isPalette ? (
        <div className={styles.paletteBar}>
          <h1>{title}</h1>
          {!hasFailed && (
            <ColorDots colors={colors} visibleColor={visibleColor} />
          )}
        </div>
      ) : (
        <h1 className="visually-hidden">{title}</h1>
      )}
      {unsavedPerson && <UnsavedPaletteNotice person={unsavedPerson} />}
      {/* The chips stay beside an error, since another chip's results can be cached. */}
      <FilterChips />
      {hasFailed ? (
        <SearchError />
      ) : (
        <div className={styles.columns}>
          {/* First in the tab order, because the grid keeps growing. */}
          <aside
            aria-label="Harmonies"
            className={styles.harmonies}
            data-palette={isPalette}>
            <h2>{getHarmoniesTitle(visibleColor)}</h2>
            <SchemePanel colorHex={visibleColor} />
          </aside>
          <div className={styles.sections}>
            {sections.map(section => (
              <ColorSection
                isInPalette={isPalette}
                isLast={section === sections.at(-1)}
                key={section.colorHex}
                onShowHarmonies={setHarmoniesColor}
                section={section}
              />
            ))}
          </div>
        </div>
      )}
      {harmoniesColor && (
        <Dialog
          onClose={closeHarmonies}
          title={getHarmoniesTitle(harmoniesColor)}>
          <SchemePanel colorHex={harmoniesColor} onShop={closeHarmonies} />
        </Dialog>
      )}
    </>
  );
}
