import Svg, {Path} from 'react-native-svg';

const RADIUS = 9.5;
const STEP_DEGREES = 10;

function formatPoint(degrees) {
  const angle = (degrees * Math.PI) / 180;
  return `${RADIUS * Math.sin(angle)} ${-RADIUS * Math.cos(angle)}`;
}

// SVG has no conic gradient. Each arc overlaps the next to hide the seams.
const ARCS = Array.from({length: 360 / STEP_DEGREES}, (_, index) => {
  const hue = index * STEP_DEGREES;
  const end = formatPoint(hue + STEP_DEGREES + 4);
  return {hue, path: `M${formatPoint(hue)}A${RADIUS} ${RADIUS} 0 0 1 ${end}`};
});

/** The Pick Color tool's mark: a continuous hue ring. */
export default function HueRingIcon({size = 24}) {
  return (
    <Svg aria-hidden height={size} viewBox="-12 -12 24 24" width={size}>
      {ARCS.map(({hue, path}) => (
        <Path
          d={path}
          fill="none"
          key={hue}
          stroke={`hsl(${hue}, 90%, 56%)`}
          strokeWidth={3.6}
        />
      ))}
    </Svg>
  );
}
