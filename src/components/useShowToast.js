import {createContext, useCallback, useContext} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 6000;

/** Holds a ref to the toast container of the focused root route. */
export const ToastContainerContext = createContext(null);

/** Returns `showToast(message, action)`; `action` is an optional `{label, onPress}`. */
export default function useShowToast() {
  const containerRef = useContext(ToastContainerContext);

  return useCallback(
    (message, action) => {
      containerRef.current.hideAll();
      containerRef.current.show(message, {
        data: action,
        duration: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
      });
      // iOS has no live regions.
      if (Platform.OS === 'ios') {
        AccessibilityInfo.announceForAccessibility(message);
      }
    },
    [containerRef],
  );
}
