import {selectProfiles} from '@huelark/core/profiles/slice';
import {
  describeProfile,
  REPLACE_PROFILE_TEXT,
} from '@huelark/core/profiles/text';
import {useSelector} from 'react-redux';

import styles from './ReplaceProfileDialog.module.css';
import Button from '../components/Button';
import Dialog from '../components/Dialog';
import PaletteStrip from '../components/PaletteStrip';

/** Lists the profiles, oldest first. */
export default function ReplaceProfileDialog({onReplace, onClose}) {
  const profiles = useSelector(selectProfiles);

  return (
    <Dialog onClose={onClose} title={REPLACE_PROFILE_TEXT.title}>
      <p className="secondary">{REPLACE_PROFILE_TEXT.message}</p>
      <ul>
        {[...profiles].reverse().map(profile => (
          <li className={styles.row} key={profile.id}>
            <div className={styles.strip}>
              <PaletteStrip colors={profile.palette} />
            </div>
            <div>
              <h3>{profile.label}</h3>
              <p className="caption">{describeProfile(profile)}</p>
            </div>
            <Button
              aria-label={`Replace ${profile.label}`}
              onClick={() => onReplace(profile)}
              variant="text">
              Replace
            </Button>
          </li>
        ))}
      </ul>
    </Dialog>
  );
}
