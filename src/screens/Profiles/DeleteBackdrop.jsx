import Trash from 'lucide-react-native/icons/trash-2';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {colors, spacing} from '../../theme/theme';

/** What a swipe uncovers. It fills the row, so the card slides all the way out. */
export default function DeleteBackdrop() {
  return (
    <View aria-hidden style={styles.backdrop}>
      <View style={styles.label}>
        <Icon color={colors.surface} icon={Trash} />
        <AppText color={colors.surface} variant="label">
          Delete
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    alignItems: 'flex-end',
    backgroundColor: colors.error,
    flex: 1,
    justifyContent: 'center',
  },
  label: {alignItems: 'center', gap: spacing.xxs, marginRight: spacing.xl},
});
