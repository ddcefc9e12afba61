import {describeProfile} from '@huelark/core/profiles/text';
import {shopProfile} from '@huelark/core/profiles/thunks';
import {Pencil, Trash2} from 'lucide-react';
import {useRef, useState} from 'react';

import styles from './ProfileCard.module.css';
import RenameField from './RenameField';
import IconButton from '../../components/IconButton';
import PaletteStrip from '../../components/PaletteStrip';
import useShowSearch from '../../navigation/useShowSearch';

export default function ProfileCard({profile, onDelete}) {
  const showSearch = useShowSearch();
  const renameButtonRef = useRef(null);
  const [isRenaming, setIsRenaming] = useState(false);
  const {id, label, palette} = profile;

  return (
    <li className={styles.card}>
      <button
        aria-label={`Shop ${label}`}
        className={styles.strip}
        onClick={() => showSearch(shopProfile(id))}>
        <PaletteStrip colors={palette} />
      </button>
      <div className={styles.details}>
        <div className={styles.text}>
          {isRenaming ? (
            <RenameField
              onFinish={() => setIsRenaming(false)}
              onLeave={() => renameButtonRef.current.focus()}
              profile={profile}
            />
          ) : (
            <>
              <h2 className={styles.label}>{label}</h2>
              <p className="caption">{describeProfile(profile)}</p>
            </>
          )}
        </div>
        <IconButton
          label={`Rename ${label}`}
          onClick={() => setIsRenaming(true)}
          ref={renameButtonRef}>
          <Pencil size={19} />
        </IconButton>
        <IconButton label={`Delete ${label}`} onClick={onDelete}>
          <Trash2 size={19} />
        </IconButton>
      </div>
    </li>
  );
}
