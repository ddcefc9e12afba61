import {BottomSheetModal, BottomSheetScrollView} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Easing} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, durationsMs, radii, spacing} from '../theme/theme';
import AppText from './AppText';
import IconButton from './IconButton';
import SheetBackdrop from './SheetBackdrop';
import useAndroidBack from './useAndroidBack';

const ANIMATION = {
  duration: durationsMs.sheet,
  easing: Easing.out(Easing.cubic),
};

/**
 * A bottom sheet as tall as its content.
 *
 * `ref` has `open()` and `close(afterClose)`. `afterClose` runs once the sheet
 * is gone, which is when iOS can present a share sheet or a modal route.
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
      // An accessible container would hide its controls from VoiceOver.
      accessible={false}
      accessibilityLabel={title}
      accessibilityRole="none"
      animationConfigs={ANIMATION}
      backdropComponent={SheetBackdrop}
      backgroundComponent={null}
      handleComponent={null}
      keyboardBlurBehavior="restore"
      onDismiss={handleDismiss}
      ref={modalRef}
      style={styles.sheet}
      topInset={insets.top + spacing.xs}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          aria-label={title}
          aria-modal
          onAccessibilityEscape={() => close()}
          role="dialog"
          style={[styles.content, {paddingBottom: insets.bottom + spacing.md}]}>
          <View style={styles.handle} />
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
  sheet: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  content: {paddingHorizontal: spacing.md},
  handle: {
    alignSelf: 'center',
    backgroundColor: colors.controlBorder,
    borderRadius: radii.full,
    height: 4,
    marginVertical: spacing.xs,
    width: 36,
  },
  titleRow: {
    alignItems: 'center',
    flexDirection: 'row',
    marginRight: -spacing.sm,
  },
  title: {flex: 1},
});
