import {useEffect, useRef} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ToastContainer from 'react-native-toast-notifications';

import Toast from './Toast';
import {sizes, spacing} from '../theme/theme';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 6000;
// Clears the tab bar, or the button at the foot of a modal.
const BOTTOM_OFFSET = sizes.tabBar + spacing.lg;

/** Slides `toast` in, then out after its duration or a swipe. */
export default function ToastOutlet({toast}) {
  const insets = useSafeAreaInsets();
  const containerRef = useRef(null);

  useEffect(() => {
    containerRef.current.show(toast.message, {
      duration: toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
      onClose: toast.onClose,
    });
  }, [toast]);

  return (
    <ToastContainer
      offsetBottom={insets.bottom + BOTTOM_OFFSET}
      ref={containerRef}
      renderToast={() => (
        <Toast
          action={toast.action}
          message={toast.message}
          onHide={toast.onClose}
        />
      )}
    />
  );
}
