import {isWebUrl} from '@huelark/core/links/webUrl';
import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';

import useShareLink from '../../components/useShareLink';
import useShowToast from '../../components/useShowToast';
import {useServices} from '../../services/ServicesContext';

/** Returns what can be done with a product. Its identity is stable. */
export default function useProductActions(productSheetRef) {
  const navigation = useNavigation();
  const {haptics, openSellerApp} = useServices();
  const shareLink = useShareLink();
  const showToast = useShowToast();

  return useMemo(() => {
    const requireWebUrl = action => product =>
      isWebUrl(product.productUrl)
        ? action(product)
        : showToast('This product’s link can’t be opened.');

    return {
      openProduct: requireWebUrl(async product => {
        const hasAppOpened = await openSellerApp(product.productUrl).catch(
          () => false,
        );
        if (!hasAppOpened) {
          navigation.navigate('Browser', {product});
        }
      }),
      previewProduct: requireWebUrl(product =>
        navigation.navigate('Preview', {product}),
      ),
      shareProduct: requireWebUrl(product =>
        shareLink({url: product.productUrl, title: product.title}),
      ),
      showProductMenu(product) {
        haptics.playImpact();
        productSheetRef.current.open(product);
      },
    };
  }, [
    haptics,
    navigation,
    openSellerApp,
    productSheetRef,
    shareLink,
    showToast,
  ]);
}
