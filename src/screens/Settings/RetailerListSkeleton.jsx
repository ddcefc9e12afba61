import {StyleSheet, View} from 'react-native';

import {listStyles} from './listStyles';
import Skeleton from '../../components/Skeleton';
import SkeletonBlock from '../../components/SkeletonBlock';

const NAME_WIDTHS = [132, 96, 148, 112, 124];

export default function RetailerListSkeleton() {
  return (
    <Skeleton label="Loading stores" style={listStyles.list}>
      {NAME_WIDTHS.map((width, index) => (
        <View
          key={width}
          style={[listStyles.row, index > 0 && listStyles.divider]}>
          <SkeletonBlock style={[styles.name, {width}]} />
          <SkeletonBlock style={listStyles.checkbox} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  name: {height: 14},
});
