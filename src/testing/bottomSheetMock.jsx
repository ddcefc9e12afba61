// The library's own mock always shows a sheet's content and never calls
// `onDismiss`. These open and close, without the animation.
import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import {ScrollView, TextInput, View} from 'react-native';

export default function BottomSheet({
  ref,
  handleComponent: Handle,
  onClose,
  children,
}) {
  useImperativeHandle(ref, () => ({close: () => onClose()}));

  return (
    <>
      <Handle />
      {children}
    </>
  );
}

export function BottomSheetModal({ref, onDismiss, children}) {
  const [status, setStatus] = useState('initial');
  const handleDismiss = useEffectEvent(() => onDismiss?.());

  useImperativeHandle(ref, () => ({
    present: () => setStatus('presented'),
    dismiss: () => setStatus('dismissed'),
  }));
  useEffect(() => {
    if (status === 'dismissed') {
      handleDismiss();
    }
  }, [status]);

  return status === 'presented' ? children : null;
}

export function BottomSheetModalProvider({children}) {
  return children;
}

export function useBottomSheetModal() {
  return {dismissAll() {}};
}

export const BottomSheetBackdrop = View;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
