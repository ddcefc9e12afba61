import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet, View} from 'react-native';

import Chip from '../../components/Chip';
import {spacing} from '../../theme/theme';

export default function CategoryChips({toggles, onToggle}) {
  return (
    <View style={styles.chips}>
      {toggles.map(({slug, name, isEnabled}) => (
        <Chip
          aria-checked={isEnabled}
          aria-selected={undefined}
          isSelected={isEnabled}
          key={slug}
          label={name}
          onPress={() => onToggle(slug)}
          role="checkbox"
          trailingIcon={isEnabled ? Check : Plus}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    columnGap: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginVertical: -spacing.xxs,
  },
});
