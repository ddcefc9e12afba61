import {UNSAVED_RESULT_TEXT} from '@huelark/core/analysis/text';
import {useImperativeHandle, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ColorStrip from '../../components/ColorStrip';
import Sheet from '../../components/Sheet';
import {colors, spacing} from '../../theme/theme';

/**
 * Open it with `ref.current.open(onContinue)`. `onContinue` runs after Discard,
 * or after `onSave` returns true.
 */
export default function UnsavedResultSheet({ref, palette, onSave}) {
  const sheetRef = useRef(null);
  const onContinueRef = useRef(null);

  useImperativeHandle(ref, () => ({
    open(onContinue) {
      onContinueRef.current = onContinue;
      sheetRef.current.open();
    },
  }));

  function saveAndContinue() {
    if (onSave()) {
      onContinueRef.current();
    }
  }

  return (
    <Sheet ref={sheetRef} title={UNSAVED_RESULT_TEXT.title}>
      <AppText color={colors.textSecondary}>
        {UNSAVED_RESULT_TEXT.message}
      </AppText>
      <ColorStrip colorHexes={palette} style={styles.strip} />
      <View style={styles.buttons}>
        <Button
          label="Save to Profiles"
          onPress={() => sheetRef.current.close(saveAndContinue)}
        />
        <Button
          label="Discard"
          onPress={() => sheetRef.current.close(onContinueRef.current)}
          textColor={colors.error}
          variant="secondary"
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  strip: {height: 48, marginTop: spacing.md},
  buttons: {gap: spacing.xs, marginTop: spacing.lg},
});
