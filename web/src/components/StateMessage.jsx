import StateDrawing from './StateDrawing';
import styles from './StateMessage.module.css';

/** An empty or error state. `colors` tints the drawing's three cards; `children` is its action. */
export default function StateMessage({
  icon,
  colors,
  isError = false,
  heading: Heading = 'h2',
  title,
  message,
  children,
}) {
  return (
    <div className={styles.state} role={isError ? 'alert' : undefined}>
      <StateDrawing colors={colors} icon={icon} isMuted={isError} />
      <Heading className={styles.title}>{title}</Heading>
      <p className="secondary">{message}</p>
      <div className={styles.actions}>{children}</div>
    </div>
  );
}
