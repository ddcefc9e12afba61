import {
  describeResult,
  formatSeason,
  SWATCHES,
} from '@huelark/core/analysis/text';
import {getColorName} from '@huelark/core/color/names';
import {createPaletteFan} from '@huelark/core/theme/drawings';

import styles from './SeasonCard.module.css';
import Button from '../../components/Button';
import Drawing from '../../components/Drawing';
import Swatch from '../../components/Swatch';

export default function SeasonCard({caption, result, onAdjust}) {
  return (
    <div className={styles.card}>
      <Drawing drawing={createPaletteFan(result.palette, result.skinHex)} />
      <div>
        <p className={styles.caption}>{caption}</p>
        <h1>{formatSeason(result.subSeason)}</h1>
      </div>
      <p className="secondary">{describeResult(result)}</p>
      <div className={styles.swatches}>
        {SWATCHES.map(({field, name}) => (
          <div
            aria-label={`${name}: ${getColorName(result[field])}`}
            key={field}
            role="img">
            <Swatch colorHex={result[field]} size={28} />
            {name}
          </div>
        ))}
        <Button onClick={onAdjust} variant="text">
          Adjust
        </Button>
      </div>
    </div>
  );
}
