import styles from './Notice.module.css';

/** An inline note with an optional `title`. `children` is its action. */
export default function Notice({icon: Icon, title, message, children}) {
  return (
    <div className={styles.notice} role="status">
      <Icon size={20} />
      <p>
        {title && <strong>{title}</strong>} {message}
      </p>
      {children}
    </div>
  );
}
