import styles from './PaletteStrip.module.css';

/** Fills its parent with one stripe per color. */
export default function PaletteStrip({colors}) {
  return (
    <span className={styles.strip}>
      {colors.map(colorHex => (
        <span key={colorHex} style={{background: colorHex}} />
      ))}
    </span>
  );
}
