import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Share from 'lucide-react-native/icons/share';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {getHostname} from './getHostname';
import SellerPage from './SellerPage';
import IconButton from '../../components/IconButton';
import ModalHeader from '../../components/ModalHeader';
import useAndroidBack from '../../components/useAndroidBack';
import useShareLink from '../../components/useShareLink';
import {colors, spacing} from '../../theme/theme';

/** The in-app browser. `route.params.product` is the listing that it opens. */
export default function BrowserScreen({navigation, route}) {
  const {product} = route.params;
  const insets = useSafeAreaInsets();
  const shareLink = useShareLink();
  const webViewRef = useRef(null);
  const [page, setPage] = useState({
    url: product.productUrl,
    title: '',
    canGoBack: false,
  });
  const title = page.title || product.title;

  const goBack = () => webViewRef.current.goBack();
  useAndroidBack(page.canGoBack, goBack);

  return (
    <View style={styles.screen}>
      <ModalHeader
        onClose={navigation.goBack}
        subtitle={getHostname(page.url)}
        title={title}
      />
      <SellerPage
        onNavigationChange={setPage}
        ref={webViewRef}
        url={product.productUrl}
      />
      <View style={[styles.toolbar, {paddingBottom: insets.bottom}]}>
        <IconButton
          disabled={!page.canGoBack}
          icon={ChevronLeft}
          label="Previous page"
          onPress={goBack}
        />
        <IconButton
          icon={Share}
          label="Share page"
          onPress={() => shareLink({url: page.url, title})}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  toolbar: {
    borderTopColor: colors.divider,
    borderTopWidth: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xxs,
    paddingTop: spacing.xxs,
  },
});
