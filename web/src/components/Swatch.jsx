import styles from './Swatch.module.css';

/** Decorative: its control or caption carries the color's name. `shape` is `dot` or `tile`. */
export default function Swatch({colorHex, size, shape = 'dot', children}) {
  return (
    <span
      className={styles[shape]}
      style={{background: colorHex, width: size, height: size}}>
      {children}
    </span>
  );
}
