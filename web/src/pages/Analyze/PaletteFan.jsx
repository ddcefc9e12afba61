import {COLORS, PALETTE_FAN} from '@huelark/core/theme/tokens';

const {cardLength, cardWidth, hubRadius, spreadDegrees, viewBox} = PALETTE_FAN;

/** The palette as a stylist's swatch fan, opened around the skin color. */
export default function PaletteFan({colors, skinHex}) {
  const stepDegrees = spreadDegrees / (colors.length - 1);

  return (
    <svg aria-hidden viewBox={viewBox}>
      {colors.map((colorHex, index) => (
        <rect
          fill={colorHex}
          height={cardLength}
          key={colorHex}
          rx={6}
          stroke={COLORS.surface}
          strokeWidth={2}
          transform={`rotate(${index * stepDegrees - spreadDegrees / 2})`}
          width={cardWidth}
          x={-cardWidth / 2}
          y={-cardLength}
        />
      ))}
      <circle fill={COLORS.surface} r={hubRadius} />
      <circle fill={skinHex} r={hubRadius - 4} stroke={COLORS.swatchHairline} />
    </svg>
  );
}
