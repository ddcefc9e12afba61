import {applyOpacity} from '@huelark/core/color/contrast';
import {selectIsOnline} from '@huelark/core/connectivity/slice';
import {useRecyclingState} from '@shopify/flash-list';
import {Image} from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import Icon from '../../components/Icon';
import {colors, radii} from '../../theme/theme';

const FADE_IN_MS = 120;
const PLACEHOLDER_OPACITY = 0.14;

/** The whole image on a square tile, tinted by the product until it loads. */
export default function ProductImage({product, style}) {
  const {imageUrl, colorHex} = product;
  const isOnline = useSelector(selectIsOnline);
  const [hasLoaded, setHasLoaded] = useRecyclingState(false, [imageUrl]);
  // An image that failed is requested again when the network returns.
  const [hasFailed, setHasFailed] = useRecyclingState(false, [
    imageUrl,
    isOnline,
  ]);
  // The tile's size never changes, so the list skips its layout pass.
  const skipParentLayout = true;

  const backgroundColor = hasLoaded
    ? colors.tile
    : applyOpacity(colorHex, PLACEHOLDER_OPACITY);

  return (
    <View style={[styles.tile, {backgroundColor}, style]}>
      {hasFailed ? (
        <Icon color={colors.caption} icon={ImageOff} size={26} />
      ) : (
        <Image
          accessibilityLabel=""
          cachePolicy="memory-disk"
          contentFit="contain"
          onError={() => setHasFailed(true, skipParentLayout)}
          onLoad={() => setHasLoaded(true, skipParentLayout)}
          recyclingKey={imageUrl}
          source={imageUrl}
          style={StyleSheet.absoluteFill}
          testID="product-image"
          transition={FADE_IN_MS}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    aspectRatio: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
    borderWidth: 1,
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
