import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {useIsFocused} from '@react-navigation/native';
import {useContext, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {SheetCountContext} from './SheetCountContext';
import ToastOutlet from './ToastOutlet';
import {CurrentToastContext} from './ToastProvider';

/**
 * Draws sheets and toasts above `children`. A native modal covers everything
 * outside itself, so each root route has a host of its own.
 */
export default function OverlayHost({children}) {
  const isFocused = useIsFocused();
  const toast = useContext(CurrentToastContext);
  const [sheetCount, setSheetCount] = useState(0);

  return (
    <>
      <SheetCountContext value={setSheetCount}>
        <BottomSheetModalProvider>
          <View
            // Otherwise a change of the next prop would reparent every native child.
            collapsable={false}
            importantForAccessibility={
              sheetCount > 0 ? 'no-hide-descendants' : 'auto'
            }
            style={styles.screen}>
            {children}
          </View>
        </BottomSheetModalProvider>
      </SheetCountContext>
      {isFocused && toast && <ToastOutlet key={toast.id} toast={toast} />}
    </>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
