import {formatPrice} from '@huelark/core/format/price';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import {useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import ProductImage from './ProductImage';
import AppText from '../../components/AppText';
import Sheet from '../../components/Sheet';
import SheetAction from '../../components/SheetAction';
import {spacing} from '../../theme/theme';

/** A product's long-press menu. Open it with `ref.current.open(product)`. */
export default function ProductSheet({ref, onShare, onPreview}) {
  const sheetRef = useRef(null);
  const [product, setProduct] = useState(null);

  useImperativeHandle(ref, () => ({
    open(selectedProduct) {
      setProduct(selectedProduct);
      sheetRef.current.open();
    },
  }));

  return (
    <Sheet ref={sheetRef}>
      {product && (
        <View style={styles.summary}>
          <ProductImage product={product} style={styles.image} />
          <View style={styles.text}>
            <AppText numberOfLines={3} role="heading" variant="bodyStrong">
              {product.title}
            </AppText>
            <AppText variant="footnote">{product.retailer}</AppText>
            <AppText variant="price">{formatPrice(product)}</AppText>
          </View>
        </View>
      )}
      <SheetAction
        icon={Share}
        label="Share link"
        onPress={() => sheetRef.current.close(() => onShare(product))}
      />
      <SheetAction
        icon={Eye}
        label="Preview"
        onPress={() => sheetRef.current.close(() => onPreview(product))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingBottom: spacing.md,
    paddingTop: spacing.xs,
  },
  image: {width: 96},
  text: {flex: 1, gap: 2},
});
