import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import {useContext, useLayoutEffect, useRef} from 'react';
import {LogBox} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ToastContainer from 'react-native-toast-notifications';

import Toast from './Toast';
import {ToastContainerContext} from './useShowToast';
import {sizes, spacing} from '../theme/theme';

// react-native-toast-notifications 3.4 renders React Native's SafeAreaView.
LogBox.ignoreLogs(['SafeAreaView has been deprecated']);

// Clears the tab bar, or the button at the foot of a modal.
const TOAST_OFFSET = sizes.tabBar + spacing.lg;

function renderToast({message, data, onHide}) {
  return <Toast action={data} message={message} onHide={onHide} />;
}

/**
 * Draws sheets and toasts above `children`. A native modal covers everything
 * outside itself, so each root route has a host of its own.
 */
export default function OverlayHost({children}) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const activeContainerRef = useContext(ToastContainerContext);
  const containerRef = useRef(null);

  useLayoutEffect(() => {
    if (isFocused) {
      activeContainerRef.current = containerRef.current;
    }
  }, [activeContainerRef, isFocused]);

  return (
    <>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      <ToastContainer
        offsetBottom={insets.bottom + TOAST_OFFSET}
        ref={containerRef}
        renderToast={renderToast}
      />
    </>
  );
}
