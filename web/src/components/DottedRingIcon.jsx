import {DOTTED_RING_COLORS} from '@huelark/core/theme/tokens';

export default function DottedRingIcon({size = 24}) {
  return (
    <svg aria-hidden height={size} viewBox="-12 -12 24 24" width={size}>
      {DOTTED_RING_COLORS.map((colorHex, index) => (
        <circle
          cy={-9.4}
          fill={colorHex}
          key={colorHex}
          r={2.4}
          transform={`rotate(${(360 * index) / DOTTED_RING_COLORS.length})`}
        />
      ))}
    </svg>
  );
}
