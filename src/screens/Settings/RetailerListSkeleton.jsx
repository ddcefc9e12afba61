import {StyleSheet, View} from 'react-native';

import {listStyles} from './listStyles';
import Skeleton from '../../components/Skeleton';
import SkeletonBlock from '../../components/SkeletonBlock';
import {radii} from '../../theme/theme';

const NAME_WIDTHS = [132, 96, 148, 112, 124];

export default function RetailerListSkeleton() {
  return (
    <Skeleton label="Loading stores" style={listStyles.list}>
      {NAME_WIDTHS.map((width, index) => (
        <View
          key={width}
          style={[listStyles.row, index > 0 && listStyles.divider]}>
          <SkeletonBlock style={[styles.name, {width}]} />
          <SkeletonBlock style={styles.switch} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  name: {height: 14},
  switch: {borderRadius: radii.full, height: 28, marginLeft: 'auto', width: 48},
});
