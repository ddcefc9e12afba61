import {PALETTE_FAN} from '@huelark/core/theme/tokens';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Rect} from 'react-native-svg';

import useIsShortScreen from '../../components/useIsShortScreen';
import {colors} from '../../theme/theme';

const {cardLength, cardWidth, hubRadius, spreadDegrees, viewBox} = PALETTE_FAN;

/** The palette as a stylist's swatch fan, opened around the skin color. */
export default function PaletteFan({colorHexes, skinHex}) {
  const isShortScreen = useIsShortScreen();
  const stepDegrees = spreadDegrees / (colorHexes.length - 1);

  return (
    <View aria-hidden style={isShortScreen ? styles.shortFan : styles.fan}>
      <Svg height="100%" viewBox={viewBox} width="100%">
        {colorHexes.map((colorHex, index) => (
          <G
            key={colorHex}
            transform={`rotate(${index * stepDegrees - spreadDegrees / 2})`}>
            <Rect
              fill={colorHex}
              height={cardLength}
              rx={6}
              stroke={colors.surface}
              strokeWidth={2}
              width={cardWidth}
              x={-cardWidth / 2}
              y={-cardLength}
            />
          </G>
        ))}
        <Circle fill={colors.surface} r={hubRadius} />
        <Circle
          fill={skinHex}
          r={hubRadius - 4}
          stroke={colors.swatchHairline}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fan: {height: 128},
  shortFan: {height: 72},
});
