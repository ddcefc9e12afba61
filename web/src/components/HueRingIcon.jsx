import styles from './HueRingIcon.module.css';

export default function HueRingIcon({size = 24}) {
  return <span className={styles.ring} style={{width: size, height: size}} />;
}
