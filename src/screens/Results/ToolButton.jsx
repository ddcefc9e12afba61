import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import {colors, radii, spacing} from '../../theme/theme';

export default function ToolButton({
  icon,
  title,
  description,
  disabled = false,
  onPress,
}) {
  return (
    <Touchable disabled={disabled} onPress={onPress} style={styles.button}>
      <View style={[styles.iconTile, disabled && styles.disabled]}>{icon}</View>
      <View style={styles.text}>
        <AppText
          color={disabled ? colors.caption : colors.text}
          variant="button">
          {title}
        </AppText>
        <AppText variant="footnote">{description}</AppText>
      </View>
      {!disabled && (
        <Icon color={colors.caption} icon={ChevronRight} size={20} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: 70,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  iconTile: {
    alignItems: 'center',
    backgroundColor: colors.tile,
    borderRadius: radii.control,
    height: 46,
    justifyContent: 'center',
    width: 46,
  },
  disabled: {opacity: 0.35},
  text: {flex: 1},
});
