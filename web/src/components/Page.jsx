import styles from './Page.module.css';
import usePageTitle from '../navigation/usePageTitle';

/** A centered page with a title. `width` is `wide` or `narrow`. */
export default function Page({title, action, width = 'wide', children}) {
  usePageTitle(title);

  return (
    <div className={styles[width]}>
      <div className={styles.titleRow}>
        <h1>{title}</h1>
        {action}
      </div>
      {children}
    </div>
  );
}
