import {useEffect, useState} from 'react';

import styles from './ToastProvider.module.css';
import {ToastContext} from './useShowToast';
import useFocusRecovery from '../navigation/useFocusRecovery';

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 10_000;

export default function ToastProvider({children}) {
  const [toast, setToast] = useState(null);
  useFocusRecovery(toast?.onAction);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const durationMs = toast.onAction
      ? ACTION_DURATION_MS
      : MESSAGE_DURATION_MS;
    // The timer can fire after a newer toast is set and before this effect's cleanup.
    const timeoutId = setTimeout(
      () => setToast(current => (current === toast ? null : current)),
      durationMs,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function runAction() {
    setToast(null);
    toast.onAction();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      <div className={styles.region} role="status">
        {toast && (
          <div className={styles.toast}>
            <span>{toast.message}</span>
            {toast.onAction && (
              // The control that caused the toast is gone, so the focus moves to its undo.
              <button autoFocus className={styles.action} onClick={runAction}>
                {toast.actionLabel}
              </button>
            )}
          </div>
        )}
      </div>
    </ToastContext>
  );
}
