import styles from './Notice.module.css';

export default function Notice({icon: Icon, title, children}) {
  return (
    <div className={styles.notice} role="status">
      <Icon size={20} />
      <p>
        {title && <strong>{title} </strong>}
        {children}
      </p>
    </div>
  );
}
