import {
  getEntryTitle,
  selectCurrentSearch,
} from '@huelark/core/history/selectors';
import {selectProfileById} from '@huelark/core/profiles/slice';
import {useSelector} from 'react-redux';
import {Link} from 'wouter';

import styles from './ContinueLink.module.css';
import PaletteStrip from '../../components/PaletteStrip';
import {getSearchLocation} from '../../navigation/searchLocation';

/** Leads a returning visitor to the last search, whose results are also cached for offline use. */
export default function ContinueLink() {
  const search = useSelector(selectCurrentSearch);
  const profile = useSelector(state =>
    selectProfileById(state, search?.sourceProfileId),
  );

  return (
    search && (
      <Link className={styles.link} {...getSearchLocation(search)}>
        <span className={styles.strip}>
          <PaletteStrip colors={search.colors} />
        </span>
        Continue with {getEntryTitle({search, profile})}
      </Link>
    )
  );
}
