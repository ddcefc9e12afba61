import {BottomSheetModal, BottomSheetScrollView} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import AppText from './AppText';
import IconButton from './IconButton';
import SheetContainer from './SheetContainer';
import SheetHandle from './SheetHandle';
import {SHEET_PROPS} from './sheetProps';
import useAndroidBack from './useAndroidBack';
import {spacing} from '../theme/theme';

/**
 * A bottom sheet as tall as its content.
 *
 * `ref` has `open()` and `close(afterClose)`. `afterClose` runs once the sheet
 * has closed, which is when iOS can present a share sheet or a modal route.
 * `children` render in a portal, outside the screen's navigation context.
 */
export default function Sheet({ref, title, onDismiss, children}) {
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);
  const afterCloseRef = useRef(undefined);
  const [isOpen, setIsOpen] = useState(false);

  function open() {
    setIsOpen(true);
    modalRef.current.present();
  }

  function close(afterClose) {
    afterCloseRef.current = afterClose;
    modalRef.current.dismiss();
  }

  function handleDismiss() {
    const afterClose = afterCloseRef.current;
    afterCloseRef.current = undefined;
    setIsOpen(false);
    onDismiss?.();
    afterClose?.();
  }

  useImperativeHandle(ref, () => ({open, close}));
  useAndroidBack(isOpen, () => close());

  return (
    <BottomSheetModal
      {...SHEET_PROPS}
      containerComponent={SheetContainer}
      handleComponent={null}
      keyboardBlurBehavior="restore"
      onDismiss={handleDismiss}
      ref={modalRef}
      topInset={insets.top + spacing.xs}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          aria-label={title}
          onAccessibilityEscape={() => close()}
          role="dialog"
          style={[styles.content, {paddingBottom: insets.bottom + spacing.md}]}>
          <SheetHandle />
          {title ? (
            <View style={styles.titleRow}>
              <AppText role="heading" style={styles.title} variant="heading">
                {title}
              </AppText>
              <IconButton icon={X} label="Close" onPress={() => close()} />
            </View>
          ) : null}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.md},
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    marginRight: -spacing.sm,
  },
  title: {flex: 1},
});
