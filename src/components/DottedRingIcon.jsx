import Svg, {Circle} from 'react-native-svg';

import {dottedRingColors} from '../theme/theme';

/** The Analyze tool's mark: a ring of palette dots. */
export default function DottedRingIcon({size = 24}) {
  return (
    <Svg aria-hidden height={size} viewBox="-12 -12 24 24" width={size}>
      {dottedRingColors.map((colorHex, index) => {
        const angle = (2 * Math.PI * index) / dottedRingColors.length;
        return (
          <Circle
            cx={9.4 * Math.sin(angle)}
            cy={-9.4 * Math.cos(angle)}
            fill={colorHex}
            key={colorHex}
            r={2.4}
          />
        );
      })}
    </Svg>
  );
}
