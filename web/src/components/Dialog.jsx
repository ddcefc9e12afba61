import {X} from 'lucide-react';
import {useEffect, useId, useRef} from 'react';

import Button from './Button';
import styles from './Dialog.module.css';
import IconButton from './IconButton';

/**
 * A modal that is open while mounted: a bottom sheet on a phone, and centered otherwise.
 * `dismissLabel` adds a last button that closes it.
 */
export default function Dialog({title, dismissLabel, onClose, children}) {
  const dialogRef = useRef(null);
  const titleId = useId();

  useEffect(() => {
    dialogRef.current.showModal();
  }, []);

  // Closing the element, not just unmounting it, returns the focus to the opener.
  const closeDialog = () => dialogRef.current.close();

  function closeOnBackdropClick(event) {
    if (event.target === dialogRef.current) {
      closeDialog();
    }
  }

  return (
    <dialog
      aria-labelledby={titleId}
      className={styles.dialog}
      onClick={closeOnBackdropClick}
      onClose={onClose}
      ref={dialogRef}>
      <div className={styles.content}>
        <div className={styles.titleRow}>
          <h2 id={titleId}>{title}</h2>
          <IconButton label="Close" onClick={closeDialog}>
            <X />
          </IconButton>
        </div>
        {children}
        {dismissLabel && (
          <Button onClick={closeDialog} variant="secondary">
            {dismissLabel}
          </Button>
        )}
      </div>
    </dialog>
  );
}
