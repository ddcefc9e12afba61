import {formatTime} from '@huelark/core/format/date';
import {getEntryTitle} from '@huelark/core/history/selectors';
import {describeSearchColors} from '@huelark/core/history/text';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import ColorStrip from '../../components/ColorStrip';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {colors, spacing} from '../../theme/theme';

export default function HistoryRow({entry, onPress}) {
  const {search} = entry;

  return (
    <Touchable onPress={() => onPress(search)} style={styles.row}>
      <ColorStrip colorHexes={search.colors} style={styles.strip} />
      <View style={styles.text}>
        <AppText numberOfLines={1} variant="bodyStrong">
          {getEntryTitle(entry)}
        </AppText>
        <AppText numberOfLines={1} variant="footnote">
          {describeSearchColors(search)}
        </AppText>
      </View>
      <View style={styles.trailing}>
        <AppText variant="caption">{formatTime(search.createdAt)}</AppText>
        <Icon color={colors.caption} icon={ChevronRight} size={18} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  strip: {height: 48, width: 60},
  text: {flex: 1},
  trailing: {alignItems: 'center', flexDirection: 'row', gap: spacing.xxs},
});
