import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../theme/theme';

/**
 * A sample of `colorHex`: a dot, or a tile when `radius` is given. Without
 * `size`, `style` sets the dimensions. The hairline keeps white visible.
 */
export default function Swatch({
  colorHex,
  size,
  radius = radii.full,
  style,
  ...props
}) {
  return (
    <View
      style={[
        styles.swatch,
        {backgroundColor: colorHex, borderRadius: radius},
        size !== undefined && {height: size, width: size},
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  swatch: {
    alignItems: 'center',
    borderColor: colors.swatchHairline,
    borderWidth: 1,
    justifyContent: 'center',
  },
});
