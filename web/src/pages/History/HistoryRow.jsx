import {formatTime} from '@huelark/core/format/date';
import {getEntryTitle} from '@huelark/core/history/selectors';
import {describeSearchColors} from '@huelark/core/history/text';
import {reopenSearch} from '@huelark/core/history/thunks';
import {createSharePath} from '@huelark/core/links/shareLink';
import {ChevronRight} from 'lucide-react';
import {Link} from 'wouter';

import styles from './HistoryRow.module.css';
import PaletteStrip from '../../components/PaletteStrip';
import useShowSearch from '../../navigation/useShowSearch';

export default function HistoryRow({entry}) {
  const showSearch = useShowSearch();
  const {search} = entry;

  // wouter calls this for a plain click only, so the link still opens in a new tab.
  function reopenEntry(event) {
    event.preventDefault();
    showSearch(reopenSearch(search));
  }

  return (
    <li>
      <Link
        className={styles.row}
        href={createSharePath(search.colors)}
        onClick={reopenEntry}>
        <span className={styles.strip}>
          <PaletteStrip colors={search.colors} />
        </span>
        <span className={styles.text}>
          <strong>{getEntryTitle(entry)}</strong>
          <span className="caption">{describeSearchColors(search)}</span>
        </span>
        <time className="caption" dateTime={search.createdAt}>
          {formatTime(search.createdAt)}
        </time>
        <ChevronRight className="secondary" size={18} />
      </Link>
    </li>
  );
}
