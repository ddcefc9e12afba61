import styles from './IconButton.module.css';
import Pressable from './Pressable';

export default function IconButton({label, ...props}) {
  return (
    <Pressable
      aria-label={label}
      className={styles.button}
      title={label}
      {...props}
    />
  );
}
