import {
  createScheme,
  GRAY_NOTE,
  listSchemeGroups,
} from '@huelark/core/color/scheme';
import {createSharePath} from '@huelark/core/links/shareLink';

import ColorLinks from './ColorLinks';
import styles from './SchemePanel.module.css';
import Button from '../../components/Button';

export default function SchemePanel({colorHex, onShop}) {
  const scheme = createScheme(colorHex);

  return (
    <div>
      {listSchemeGroups(scheme).map(({title, subtitle, colors}) => (
        <div
          aria-label={title}
          className={styles.group}
          key={title}
          role="group">
          <div className={styles.heading}>
            <div>
              <h3>{title}</h3>
              <p className="caption">{subtitle}</p>
            </div>
            <Button
              href={createSharePath([...new Set(colors)])}
              onClick={onShop}
              variant="text">
              Shop group
            </Button>
          </div>
          <ColorLinks colors={colors} onShop={onShop} />
        </div>
      ))}
      {scheme.isGray && <p className="caption">{GRAY_NOTE}</p>}
    </div>
  );
}
