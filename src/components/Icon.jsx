import {colors, sizes} from '../theme/theme';

/** A decorative icon. `icon` comes from `lucide-react-native/icons/NAME`. */
export default function Icon({icon: Glyph, size = 22, color = colors.text}) {
  return (
    <Glyph
      aria-hidden
      color={color}
      size={size}
      strokeWidth={sizes.iconStroke}
    />
  );
}
