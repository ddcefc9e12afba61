import styles from './Button.module.css';
import Pressable from './Pressable';

/** `variant` is `primary`, `secondary`, `destructive` or `text`. */
export default function Button({variant = 'primary', ...props}) {
  return <Pressable className={styles[variant]} {...props} />;
}
