import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/**
 * Speaks `message` whenever it changes to a non-empty one. iOS has no live
 * regions; on Android, `aria-live` on the visible text does the same.
 */
export default function useAnnouncement(message) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
