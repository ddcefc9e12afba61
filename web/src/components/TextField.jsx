import {useId} from 'react';

import styles from './TextField.module.css';

/** `control` is `input` or `textarea`. `error` replaces `hint` below it. */
export default function TextField({
  control: Control = 'input',
  label,
  isLabelHidden = false,
  hint,
  error,
  ...props
}) {
  const id = useId();
  const description = error || hint;

  return (
    <div className={styles.field}>
      <label
        className={isLabelHidden ? 'visually-hidden' : styles.label}
        htmlFor={id}>
        {label}
      </label>
      <Control
        aria-describedby={description ? `${id}-description` : undefined}
        aria-invalid={Boolean(error)}
        className={styles.control}
        id={id}
        {...props}
      />
      {description && (
        <p
          className={error ? styles.error : 'caption'}
          id={`${id}-description`}
          role={error ? 'alert' : undefined}>
          {description}
        </p>
      )}
    </div>
  );
}
