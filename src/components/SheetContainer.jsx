import {useContext, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';

import {SheetCountContext} from './SheetCountContext';

/**
 * Keeps a screen reader inside an open sheet. VoiceOver skips the siblings of
 * a modal view; for TalkBack, `OverlayHost` hides the screen.
 */
export default function SheetContainer({children}) {
  const setSheetCount = useContext(SheetCountContext);

  useEffect(() => {
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, [setSheetCount]);

  return (
    // React Native maps `aria-modal` for Pressable, but not for View.
    <View
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {pointerEvents: 'box-none'},
});
