import {getMatchLabel} from '@huelark/core/color/matchLabel';
import {formatPrice} from '@huelark/core/format/price';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import ProductImage from './ProductImage';
import AppText from '../../components/AppText';
import Swatch from '../../components/Swatch';
import Touchable from '../../components/Touchable';
import {spacing} from '../../theme/theme';

const LONG_PRESS_DELAY_MS = 350;
// Keeps a card from dimming under a finger that is about to scroll.
const PRESS_DELAY_MS = 60;
// Each name is a method of the `actions` prop.
const ACCESSIBILITY_ACTIONS = [
  {name: 'shareProduct', label: 'Share link'},
  {name: 'previewProduct', label: 'Preview'},
];

/** `isNarrow` moves the match from the retailer's line to one of its own. */
function ProductCard({product, isNarrow, actions}) {
  const price = formatPrice(product);
  const matchLabel = getMatchLabel(product.deltaE);

  return (
    <Touchable
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      aria-label={`${product.title}, ${product.retailer}, ${price}, ${matchLabel} match`}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onAccessibilityAction={({nativeEvent}) =>
        actions[nativeEvent.actionName]?.(product)
      }
      onLongPress={() => actions.showProductMenu(product)}
      onPress={() => actions.openProduct(product)}
      role="link"
      style={styles.card}
      unstable_pressDelay={PRESS_DELAY_MS}>
      <ProductImage product={product} />
      <AppText numberOfLines={2} style={styles.title} variant="cardTitle">
        {product.title}
      </AppText>
      <View style={!isNarrow && styles.line}>
        <AppText numberOfLines={1} style={styles.retailer} variant="caption">
          {product.retailer}
        </AppText>
        <View style={styles.match}>
          <Swatch colorHex={product.colorHex} size={10} />
          <AppText variant="caption">{matchLabel}</AppText>
        </View>
      </View>
      <AppText style={styles.price} variant="price">
        {price}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  title: {marginBottom: 2, marginTop: spacing.xs},
  line: {
    alignItems: 'center',
    columnGap: spacing.xxs,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  retailer: {flexShrink: 1},
  // Pinned to the bottom, so that the prices of a row align.
  price: {marginTop: 'auto', paddingTop: 2},
  match: {alignItems: 'center', flexDirection: 'row', gap: spacing.xxs},
});

export default memo(ProductCard);
