import {useWindowDimensions} from 'react-native';

import GridRow from './GridRow';
import ProductCard from './ProductCard';

// Below this width at normal text size, a retailer and "Very close" do not share a line.
const MIN_WIDE_SCREEN_WIDTH = 360;

export default function ProductRow({products, actions}) {
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDE_SCREEN_WIDTH;

  // The cards have no keys, so that FlashList recycles them.
  const renderCard = product =>
    product && (
      <ProductCard actions={actions} isNarrow={isNarrow} product={product} />
    );

  return (
    <GridRow left={renderCard(products[0])} right={renderCard(products[1])} />
  );
}
