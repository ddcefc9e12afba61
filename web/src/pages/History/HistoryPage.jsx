import {
  groupEntriesByDay,
  selectHistoryEntries,
} from '@huelark/core/history/selectors';
import {historyCleared} from '@huelark/core/history/slice';
import {
  CLEAR_HISTORY_TEXT,
  EMPTY_HISTORY_TEXT,
} from '@huelark/core/history/text';
import {History} from 'lucide-react';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import styles from './HistoryPage.module.css';
import HistoryRow from './HistoryRow';
import Button from '../../components/Button';
import Dialog from '../../components/Dialog';
import Page from '../../components/Page';
import StateMessage from '../../components/StateMessage';
import useFocusRecovery from '../../navigation/useFocusRecovery';

export default function HistoryPage() {
  const dispatch = useDispatch();
  const entries = useSelector(selectHistoryEntries);
  const [isConfirming, setIsConfirming] = useState(false);
  useFocusRecovery(entries.length);

  if (entries.length === 0) {
    return (
      <Page title="History" width="narrow">
        <StateMessage icon={History} {...EMPTY_HISTORY_TEXT}>
          <Button href="/pick">Pick a color</Button>
        </StateMessage>
      </Page>
    );
  }

  function clearHistory() {
    setIsConfirming(false);
    dispatch(historyCleared());
  }

  return (
    <Page
      action={
        <Button onClick={() => setIsConfirming(true)} variant="text">
          Clear all
        </Button>
      }
      title="History"
      width="narrow">
      {groupEntriesByDay(entries).map(group => (
        <section className={styles.day} key={group.entries[0].search.id}>
          <h2>{group.title}</h2>
          <ul>
            {group.entries.map(entry => (
              <HistoryRow entry={entry} key={entry.search.id} />
            ))}
          </ul>
        </section>
      ))}
      {isConfirming && (
        <Dialog
          dismissLabel="Cancel"
          onClose={() => setIsConfirming(false)}
          title={CLEAR_HISTORY_TEXT.title}>
          <p className="secondary">{CLEAR_HISTORY_TEXT.message}</p>
          <Button onClick={clearHistory} variant="destructive">
            {CLEAR_HISTORY_TEXT.confirmLabel}
          </Button>
        </Dialog>
      )}
    </Page>
  );
}
