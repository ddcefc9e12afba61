import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../theme/theme';

/** A gray placeholder inside a `Skeleton`. `style` sets its geometry. */
export default function SkeletonBlock({style}) {
  return <View style={[styles.block, style]} />;
}

const styles = StyleSheet.create({
  block: {backgroundColor: colors.divider, borderRadius: radii.tile},
});
