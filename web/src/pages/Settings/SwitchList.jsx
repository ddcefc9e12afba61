import styles from './SwitchList.module.css';

const SKELETON_COUNT = 6;

export default function SwitchList({toggles, isLoading, onToggle}) {
  if (isLoading) {
    return (
      <div
        aria-label="Loading stores"
        className={styles.list}
        role="progressbar">
        {Array.from({length: SKELETON_COUNT}, (_, index) => (
          <div className={styles.skeleton} key={index} />
        ))}
      </div>
    );
  }

  return (
    <div className={styles.list}>
      {toggles.map(({slug, name, isEnabled}) => (
        <label className={styles.row} key={slug}>
          {name}
          <input
            checked={isEnabled}
            onChange={() => onToggle(slug)}
            role="switch"
            type="checkbox"
          />
        </label>
      ))}
    </div>
  );
}
