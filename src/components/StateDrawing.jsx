import {STATE_DRAWING} from '@huelark/core/theme/tokens';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';

import Icon from './Icon';
import {colors, drawingColors, radii} from '../theme/theme';

const {cardAngles, tintOpacities} = STATE_DRAWING;

/**
 * A fan deck of three paint cards in `colorHexes`, with a Lucide `icon` on a
 * badge. Pass `drawingColors.muted` for an error.
 */
export default function StateDrawing({
  icon,
  colorHexes = drawingColors.bright,
  scale = 1,
}) {
  return (
    <View aria-hidden>
      <Svg height={132 * scale} viewBox="0 0 168 132" width={168 * scale}>
        <Ellipse cx={86} cy={125} fill={colors.tile} rx={52} ry={6} />
        {cardAngles.map((angle, cardIndex) => (
          <G key={angle} transform={`rotate(${angle} 86 104)`}>
            <Rect
              fill={colors.surface}
              height={110}
              rx={8}
              stroke={colors.controlBorder}
              width={44}
              x={64}
              y={8}
            />
            {tintOpacities.map((opacity, tintIndex) => (
              <Rect
                fill={colorHexes[cardIndex]}
                height={22}
                key={opacity}
                opacity={opacity}
                rx={4}
                width={36}
                x={68}
                y={12 + tintIndex * 24}
              />
            ))}
            <Path
              d="M71 90h18"
              stroke={colors.divider}
              strokeLinecap="round"
              strokeWidth={3}
            />
          </G>
        ))}
        <Circle cx={86} cy={104} fill={colors.controlBorder} r={3.5} />
      </Svg>
      <View style={[styles.badge, {transform: [{scale}]}]}>
        <Icon icon={icon} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderRadius: radii.full,
    borderWidth: 1,
    bottom: 6,
    height: 46,
    justifyContent: 'center',
    position: 'absolute',
    right: 10,
    transformOrigin: 'bottom right',
    width: 46,
  },
});
