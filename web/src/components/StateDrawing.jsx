import {
  createStateDrawing,
  STATE_DRAWING_LAYOUT,
} from '@huelark/core/theme/drawings';
import {DRAWING_COLORS} from '@huelark/core/theme/tokens';

import Drawing from './Drawing';

const {width, height, icon: iconLayout} = STATE_DRAWING_LAYOUT;

/** A fan deck of three paint cards, with a Lucide icon on a badge. */
export default function StateDrawing({
  icon: Icon,
  isMuted,
  colors = DRAWING_COLORS.bright,
}) {
  const drawing = createStateDrawing(isMuted ? DRAWING_COLORS.muted : colors);

  return (
    <Drawing drawing={drawing} height={height} width={width}>
      <Icon {...iconLayout} />
    </Drawing>
  );
}
