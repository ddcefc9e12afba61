import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import {useContext} from 'react';

import ToastOutlet from './ToastOutlet';
import {CurrentToastContext} from './ToastProvider';

/**
 * Draws sheets and toasts above `children`. A native modal covers everything
 * outside itself, so each root route has a host of its own.
 */
export default function OverlayHost({children}) {
  const isFocused = useIsFocused();
  const toast = useContext(CurrentToastContext);

  return (
    <>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      {isFocused && toast && <ToastOutlet key={toast.id} toast={toast} />}
    </>
  );
}
