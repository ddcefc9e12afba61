import {
  adjustmentRequested,
  selectAnalysisJob,
} from '@huelark/core/analysis/slice';
import {
  SEASON_SAMPLES,
  SWATCH_OPTIONS,
} from '@huelark/core/analysis/swatchOptions';
import {
  ADJUSTMENT_TABS,
  formatSeason,
  SEASONS,
} from '@huelark/core/analysis/text';
import {getRequestErrorMessage} from '@huelark/core/api/errorMessages';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import styles from './AdjustDialog.module.css';
import ShadeGrid from './ShadeGrid';
import Dialog from '../../components/Dialog';
import PaletteStrip from '../../components/PaletteStrip';
import SegmentedControl from '../../components/SegmentedControl';

/** Corrects a swatch or chooses a season. The server recomputes the result at each choice. */
export default function AdjustDialog({onClose}) {
  const dispatch = useDispatch();
  const {result, measuredResult, adjustmentStatus, adjustmentErrorCode} =
    useSelector(selectAnalysisJob);
  const [field, setField] = useState('skinHex');
  const adjustField = value => dispatch(adjustmentRequested({[field]: value}));

  return (
    <Dialog dismissLabel="Done" onClose={onClose} title="Adjust">
      <h3 aria-live="polite">
        {adjustmentStatus === 'loading'
          ? 'Updating…'
          : formatSeason(result.subSeason)}
      </h3>
      <div className={styles.strip}>
        <PaletteStrip colors={result.palette} />
      </div>
      {adjustmentStatus === 'failed' && (
        <p className={styles.error} role="alert">
          {getRequestErrorMessage(adjustmentErrorCode)}
        </p>
      )}
      <SegmentedControl
        label="What to adjust"
        onChange={setField}
        options={ADJUSTMENT_TABS}
        value={field}
      />
      {field === 'season' ? (
        <div className={styles.seasons}>
          {SEASONS.map(({slug, name, summary}) => (
            <button
              aria-pressed={slug === result.season}
              key={slug}
              onClick={() => adjustField(slug)}>
              <span className={styles.sample}>
                <PaletteStrip colors={SEASON_SAMPLES[slug]} />
              </span>
              <strong>{name}</strong> <span className="caption">{summary}</span>
            </button>
          ))}
        </div>
      ) : (
        <ShadeGrid
          onSelect={adjustField}
          selectedHex={result[field]}
          shades={[
            {name: 'From photo', colorHex: measuredResult[field]},
            ...SWATCH_OPTIONS[field],
          ]}
        />
      )}
    </Dialog>
  );
}
