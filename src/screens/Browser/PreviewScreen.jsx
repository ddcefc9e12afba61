import BottomSheet from '@gorhom/bottom-sheet';
import {formatPrice} from '@huelark/core/format/price';
import X from 'lucide-react-native/icons/x';
import {useCallback, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import SellerPage from './SellerPage';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import SheetHandle from '../../components/SheetHandle';
import {SHEET_PROPS} from '../../components/sheetProps';
import useAndroidBack from '../../components/useAndroidBack';
import {colors, spacing} from '../../theme/theme';

const SNAP_POINTS = ['100%'];

/** Shows the listing of `route.params.product` in a sheet above Results. */
export default function PreviewScreen({navigation, route}) {
  const {product} = route.params;
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);

  const closeSheet = useCallback(() => sheetRef.current.close(), []);
  useAndroidBack(true, closeSheet);

  // The header is the sheet's handle: it alone drags, and the page scrolls freely.
  const renderHeader = useCallback(
    () => (
      <View style={styles.header}>
        <SheetHandle />
        <View style={styles.headerRow}>
          <View style={styles.titles}>
            <AppText numberOfLines={1} role="heading" variant="button">
              {product.title}
            </AppText>
            <AppText numberOfLines={1} variant="caption">
              {product.retailer} · {formatPrice(product)}
            </AppText>
          </View>
          <IconButton icon={X} label="Close" onPress={closeSheet} />
        </View>
      </View>
    ),
    [closeSheet, product],
  );

  return (
    <BottomSheet
      {...SHEET_PROPS}
      enableContentPanningGesture={false}
      enableDynamicSizing={false}
      handleComponent={renderHeader}
      onClose={navigation.goBack}
      ref={sheetRef}
      snapPoints={SNAP_POINTS}
      topInset={insets.top + spacing.xxl}>
      <View style={[styles.page, {paddingBottom: insets.bottom}]}>
        <SellerPage url={product.productUrl} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
    paddingBottom: spacing.xs,
  },
  headerRow: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingLeft: spacing.md,
    paddingRight: spacing.xxs,
  },
  titles: {flex: 1},
  page: {flex: 1},
});
