import {createContext, useCallback, useRef, useState} from 'react';

export const ShowToastContext = createContext(null);
export const CurrentToastContext = createContext(null);

/** Holds the one current toast, which the focused route's `ToastOutlet` draws. */
export default function ToastProvider({children}) {
  const [toast, setToast] = useState(null);
  const toastCountRef = useRef(0);

  const showToast = useCallback((message, action) => {
    toastCountRef.current += 1;
    const nextToast = {
      id: toastCountRef.current,
      message,
      action,
      onClose: () =>
        setToast(current => (current === nextToast ? null : current)),
    };
    setToast(nextToast);
  }, []);

  return (
    <ShowToastContext value={showToast}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}
