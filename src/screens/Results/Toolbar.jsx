import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {StyleSheet, View} from 'react-native';

import DottedRingIcon from '../../components/DottedRingIcon';
import HueRingIcon from '../../components/HueRingIcon';
import IconButton from '../../components/IconButton';

export default function Toolbar({tools}) {
  return (
    <View style={styles.toolbar}>
      <IconButton
        icon={RefreshCw}
        label="Shop a random color"
        onPress={tools.shopRandomColor}
      />
      <IconButton
        disabled={!tools.canAnalyze}
        label="Analyze"
        onPress={tools.openAnalyze}>
        <DottedRingIcon />
      </IconButton>
      <IconButton label="Pick Color" onPress={tools.openPickColor}>
        <HueRingIcon />
      </IconButton>
    </View>
  );
}

const styles = StyleSheet.create({
  // Aligns the last icon, not its larger touch target, with the screen margin.
  toolbar: {flexDirection: 'row', marginRight: -10},
});
