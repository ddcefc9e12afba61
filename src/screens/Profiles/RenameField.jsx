import {MAX_LABEL_LENGTH} from '@huelark/core/profiles/thunks';
import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import IconButton from '../../components/IconButton';
import TextField from '../../components/TextField';
import {colors, spacing} from '../../theme/theme';

/** Calls `onFinish` with the text on submit and on blur, so that no edit is lost. */
export default function RenameField({initialText, onFinish}) {
  const [text, setText] = useState(initialText);
  const finishEditing = () => onFinish(text);

  return (
    <View style={styles.row}>
      <TextField
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
        label="Palette name"
        maxLength={MAX_LABEL_LENGTH}
        onBlur={finishEditing}
        onChangeText={setText}
        onSubmitEditing={finishEditing}
        placeholder={initialText}
        selectTextOnFocus
        style={styles.field}
        value={text}
      />
      <IconButton
        color={colors.accent}
        icon={Check}
        label="Save name"
        onPress={finishEditing}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xxs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xxs,
    paddingVertical: 10,
  },
  field: {flex: 1, minWidth: 0},
});
