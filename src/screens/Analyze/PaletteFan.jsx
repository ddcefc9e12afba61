import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Rect} from 'react-native-svg';

import {colors} from '../../theme/theme';

// View box units, with the fan's pivot at the origin.
const CARD_LENGTH = 100;
const CARD_WIDTH = 28;
const HUB_RADIUS = 26;
const VIEW_WIDTH = 2 * (CARD_LENGTH + 4);
const VIEW_TOP = -(CARD_LENGTH + 2);
const VIEW_HEIGHT = HUB_RADIUS - VIEW_TOP;
const SPREAD_DEGREES = 164;

/** The palette as a stylist's swatch fan, opened around the skin color. */
export default function PaletteFan({colorHexes, skinHex}) {
  const stepDegrees = SPREAD_DEGREES / (colorHexes.length - 1);

  return (
    <View aria-hidden style={styles.fan}>
      <Svg
        height={VIEW_HEIGHT}
        viewBox={`${-VIEW_WIDTH / 2} ${VIEW_TOP} ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
        width={VIEW_WIDTH}>
        {colorHexes.map((colorHex, index) => (
          <G
            key={colorHex}
            transform={`rotate(${index * stepDegrees - SPREAD_DEGREES / 2})`}>
            <Rect
              fill={colorHex}
              height={CARD_LENGTH}
              rx={6}
              stroke={colors.surface}
              strokeWidth={2}
              width={CARD_WIDTH}
              x={-CARD_WIDTH / 2}
              y={-CARD_LENGTH}
            />
          </G>
        ))}
        <Circle fill={colors.surface} r={HUB_RADIUS} />
        <Circle
          fill={skinHex}
          r={HUB_RADIUS - 4}
          stroke={colors.swatchHairline}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fan: {alignItems: 'center'},
});
