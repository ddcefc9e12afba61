import {WifiOff} from 'lucide-react';

import styles from './OfflineBanner.module.css';

/** "Offline", followed by a `message` that says what it means on this page. */
export default function OfflineBanner({message}) {
  return (
    <p className={styles.banner} role="status">
      <WifiOff size={16} />
      <strong>Offline</strong> {message}
    </p>
  );
}
