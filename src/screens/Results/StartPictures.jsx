import {applyOpacity} from '@huelark/core/color/contrast';
import {getColorName} from '@huelark/core/color/names';
import {SAMPLE_COLORS} from '@huelark/core/theme/tokens';
import {Image} from 'expo-image';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Swatch from '../../components/Swatch';
import Touchable from '../../components/Touchable';
import {radii, spacing} from '../../theme/theme';

// `bleed` is how far, in points, a picture's empty margin may extend past its tile.
const PICTURES = [
  {
    colorHex: SAMPLE_COLORS.dress,
    source: require('../../../assets/images/start-dress.png'),
    bleed: 22,
  },
  {
    colorHex: SAMPLE_COLORS.polish,
    source: require('../../../assets/images/start-polish.png'),
    bleed: 18,
  },
  {
    colorHex: SAMPLE_COLORS.sweater,
    source: require('../../../assets/images/start-sweater.png'),
    bleed: 4,
  },
];

/** Three sample colors. They take whatever height the start screen has spare. */
export default function StartPictures({onShopColors}) {
  return (
    <View style={styles.row}>
      {PICTURES.map(({colorHex, source, bleed}) => (
        <Touchable
          aria-label={`Shop ${getColorName(colorHex)}`}
          key={colorHex}
          onPress={() => onShopColors([colorHex])}
          style={[styles.tile, {backgroundColor: applyOpacity(colorHex, 0.1)}]}>
          <Image
            accessibilityLabel=""
            contentFit="contain"
            source={source}
            style={[styles.picture, {marginHorizontal: -bleed}]}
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
  picture: {flex: 1, marginTop: spacing.xs},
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
