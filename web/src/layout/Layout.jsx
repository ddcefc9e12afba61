import {
  selectHasStorageError,
  STORAGE_ERROR_MESSAGE,
} from '@huelark/core/storage/slice';
import {HardDrive} from 'lucide-react';
import {useEffect, useRef} from 'react';
import {useSelector} from 'react-redux';
import {useLocation} from 'wouter';

import Header from './Header';
import styles from './Layout.module.css';
import Notice from '../components/Notice';
import useFocusRecovery from '../navigation/useFocusRecovery';

export default function Layout({children}) {
  const mainRef = useRef(null);
  const hasStorageError = useSelector(selectHasStorageError);
  const [path] = useLocation();

  // wouter emits `pushState` for a new entry. On Back and Forward the browser restores the scroll.
  useEffect(() => {
    const scrollToTop = () => window.scrollTo(0, 0);
    window.addEventListener('pushState', scrollToTop);
    return () => window.removeEventListener('pushState', scrollToTop);
  }, []);

  useFocusRecovery(path);

  return (
    <>
      <button
        className={styles.skipButton}
        onClick={() => mainRef.current.focus()}>
        Skip to content
      </button>
      <Header />
      <main className={styles.main} ref={mainRef} tabIndex={-1}>
        {hasStorageError && (
          <Notice icon={HardDrive} message={STORAGE_ERROR_MESSAGE} />
        )}
        {children}
      </main>
    </>
  );
}
