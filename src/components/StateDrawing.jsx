import {
  createStateDrawing,
  STATE_DRAWING_LAYOUT,
} from '@huelark/core/theme/drawings';
import {StyleSheet, View} from 'react-native';

import Drawing from './Drawing';
import Icon from './Icon';
import {drawingColors} from '../theme/theme';

const {width, height, icon: iconLayout} = STATE_DRAWING_LAYOUT;

/**
 * A fan deck of three paint cards in `colorHexes`, with a Lucide `icon` on a
 * badge. Pass `drawingColors.muted` for an error.
 */
export default function StateDrawing({
  icon,
  colorHexes = drawingColors.bright,
  scale = 1,
}) {
  const iconPosition = {left: iconLayout.x * scale, top: iconLayout.y * scale};

  return (
    <View aria-hidden>
      <Drawing
        drawing={createStateDrawing(colorHexes)}
        height={height * scale}
        width={width * scale}
      />
      <View style={[styles.icon, iconPosition]}>
        <Icon icon={icon} size={iconLayout.size * scale} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {position: 'absolute'},
});
