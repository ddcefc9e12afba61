import {Switch, View} from 'react-native';

import {listStyles} from './listStyles';
import AppText from '../../components/AppText';
import {colors} from '../../theme/theme';

const TRACK_COLORS = {false: colors.controlBorder, true: colors.accent};

export default function RetailerList({toggles, onToggle}) {
  return (
    <View style={listStyles.list}>
      {toggles.map(({slug, name, isEnabled}, index) => (
        <View
          key={slug}
          style={[listStyles.row, index > 0 && listStyles.divider]}>
          <AppText aria-hidden style={listStyles.label} variant="bodyMedium">
            {name}
          </AppText>
          <Switch
            aria-label={name}
            onValueChange={() => onToggle(slug)}
            thumbColor={colors.surface}
            trackColor={TRACK_COLORS}
            value={isEnabled}
          />
        </View>
      ))}
    </View>
  );
}
