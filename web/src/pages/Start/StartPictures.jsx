import {applyOpacity} from '@huelark/core/color/contrast';
import {getColorName} from '@huelark/core/color/names';
import {createSharePath} from '@huelark/core/links/shareLink';
import {SAMPLE_COLORS} from '@huelark/core/theme/tokens';
import {Link} from 'wouter';

import styles from './StartPictures.module.css';
import dressUrl from '../../../../assets/images/start-dress.png';
import polishUrl from '../../../../assets/images/start-polish.png';
import sweaterUrl from '../../../../assets/images/start-sweater.png';
import Swatch from '../../components/Swatch';

const PICTURES = [
  {colorHex: SAMPLE_COLORS.dress, imageUrl: dressUrl},
  {colorHex: SAMPLE_COLORS.polish, imageUrl: polishUrl},
  {colorHex: SAMPLE_COLORS.sweater, imageUrl: sweaterUrl},
];

export default function StartPictures() {
  return (
    <div className={styles.pictures}>
      {PICTURES.map(({colorHex, imageUrl}) => (
        <Link
          aria-label={`Shop ${getColorName(colorHex)}`}
          className={styles.tile}
          href={createSharePath([colorHex])}
          key={colorHex}
          style={{background: applyOpacity(colorHex, 0.1)}}>
          <img alt="" src={imageUrl} />
          <span className={styles.name}>
            <Swatch colorHex={colorHex} size={10} />
            {getColorName(colorHex)}
          </span>
        </Link>
      ))}
    </div>
  );
}
