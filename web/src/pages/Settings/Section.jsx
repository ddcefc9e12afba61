import styles from './Section.module.css';

export default function Section({title, description, children}) {
  return (
    <section aria-label={title} className={styles.section}>
      <div>
        <h2>{title}</h2>
        {description && <p className={styles.description}>{description}</p>}
      </div>
      <div className={styles.content}>{children}</div>
    </section>
  );
}
