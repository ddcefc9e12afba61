import {
  describeResult,
  formatSeason,
  SWATCHES,
} from '@huelark/core/analysis/text';
import {getColorName} from '@huelark/core/color/names';

import styles from './SeasonCard.module.css';
import Button from '../../components/Button';
import Swatch from '../../components/Swatch';

function createPaletteRing(palette) {
  const step = 100 / palette.length;
  const stops = palette.map(
    (colorHex, index) => `${colorHex} ${index * step}% ${(index + 1) * step}%`,
  );
  return `conic-gradient(${stops})`;
}

export default function SeasonCard({caption, result, onAdjust}) {
  return (
    <div className={styles.card}>
      <div
        className={styles.ring}
        style={{background: createPaletteRing(result.palette)}}>
        <Swatch colorHex={result.skinHex} size="52%" />
      </div>
      <div>
        <p className={styles.caption}>{caption}</p>
        <h1>{formatSeason(result.subSeason)}</h1>
      </div>
      <p className={styles.reason}>{describeResult(result)}</p>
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
