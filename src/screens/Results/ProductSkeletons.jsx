import {StyleSheet} from 'react-native';

import GridRow from './GridRow';
import Skeleton from '../../components/Skeleton';
import SkeletonBlock from '../../components/SkeletonBlock';
import {radii} from '../../theme/theme';

export default function ProductSkeletons({rowCount}) {
  const card = (
    <>
      <SkeletonBlock style={styles.image} />
      <SkeletonBlock style={styles.title} />
      <SkeletonBlock style={styles.retailer} />
      <SkeletonBlock style={styles.price} />
    </>
  );

  return (
    <Skeleton label="Loading products">
      {Array.from({length: rowCount}, (_, index) => (
        <GridRow key={index} left={card} right={card} />
      ))}
    </Skeleton>
  );
}

// The bars and their margins add up to the text block of a ProductCard.
const styles = StyleSheet.create({
  image: {aspectRatio: 1, borderRadius: radii.control},
  title: {height: 13, marginTop: 11, width: '82%'},
  retailer: {height: 11, marginTop: 8, width: '52%'},
  price: {height: 15, marginBottom: 4, marginTop: 8, width: '34%'},
});
