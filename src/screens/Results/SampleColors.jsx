import {applyOpacity} from '@huelark/core/color/contrast';
import {getColorName} from '@huelark/core/color/names';
import {SAMPLE_COLORS} from '@huelark/core/theme/tokens';
import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Swatch from '../../components/Swatch';
import Touchable from '../../components/Touchable';
import {radii, spacing} from '../../theme/theme';

// `overflow` is how far, in points, an image's transparent margin may extend past its tile.
const SAMPLES = [
  {
    colorHex: SAMPLE_COLORS.dress,
    source: require('../../../assets/images/start-dress.png'),
    overflow: 22,
  },
  {
    colorHex: SAMPLE_COLORS.polish,
    source: require('../../../assets/images/start-polish.png'),
    overflow: 18,
  },
  {
    colorHex: SAMPLE_COLORS.sweater,
    source: require('../../../assets/images/start-sweater.png'),
    overflow: 4,
  },
];

/** Three sample colors. They fill the start screen's remaining height. */
export default function SampleColors({onShopColors}) {
  return (
    <View style={styles.row}>
      {SAMPLES.map(({colorHex, source, overflow}) => (
        <Touchable
          aria-label={`Shop ${getColorName(colorHex)}`}
          key={colorHex}
          onPress={() => onShopColors([colorHex])}
          style={[styles.tile, {backgroundColor: applyOpacity(colorHex, 0.1)}]}>
          <Image
            accessibilityLabel=""
            contentFit="contain"
            source={source}
            style={[styles.image, {marginHorizontal: -overflow}]}
          />
          <View style={styles.caption}>
            <Swatch colorHex={colorHex} size={10} />
            <AppText numberOfLines={1} style={styles.name} variant="chip">
              {getColorName(colorHex)}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.xs,
    marginBottom: spacing.lg,
    maxHeight: 240,
    minHeight: 104,
  },
  tile: {borderRadius: radii.control, flex: 1, overflow: 'hidden'},
  image: {flex: 1, marginTop: spacing.xs},
  caption: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xxs,
    justifyContent: 'center',
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xxs,
  },
  name: {flexShrink: 1},
});
