import {getColorName} from '@huelark/core/color/names';
import {createSharePath} from '@huelark/core/links/shareLink';

import styles from './ColorLinks.module.css';
import IconButton from '../../components/IconButton';
import Swatch from '../../components/Swatch';

export default function ColorLinks({colors, onShop}) {
  return (
    <ul className={styles.links}>
      {/* Clamping can repeat a shade, so the index is the key. */}
      {colors.map((colorHex, index) => (
        <li key={index}>
          <IconButton
            href={createSharePath([colorHex])}
            label={`Shop ${getColorName(colorHex)}`}
            onClick={onShop}>
            <Swatch colorHex={colorHex} size={44} />
          </IconButton>
        </li>
      ))}
    </ul>
  );
}
