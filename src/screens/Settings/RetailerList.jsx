import Check from 'lucide-react-native/icons/check';
import {StyleSheet, View} from 'react-native';

import {listStyles} from './listStyles';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {colors} from '../../theme/theme';

export default function RetailerList({toggles, onToggle}) {
  return (
    <View style={listStyles.list}>
      {toggles.map(({slug, name, isEnabled}, index) => (
        <Touchable
          aria-checked={isEnabled}
          key={slug}
          onPress={() => onToggle(slug)}
          role="checkbox"
          style={[listStyles.row, index > 0 && listStyles.divider]}>
          <AppText
            color={isEnabled ? colors.text : colors.caption}
            style={listStyles.label}
            variant="bodyMedium">
            {name}
          </AppText>
          <View
            style={[
              listStyles.checkbox,
              styles.box,
              isEnabled && styles.checkedBox,
            ]}>
            {isEnabled && (
              <Icon color={colors.surface} icon={Check} size={18} />
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    borderColor: colors.caption,
    borderWidth: 1.5,
    justifyContent: 'center',
  },
  checkedBox: {backgroundColor: colors.accent, borderColor: colors.accent},
});
