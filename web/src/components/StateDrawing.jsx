import {COLORS, STATE_DRAWING} from '@huelark/core/theme/tokens';

const {cardAngles, tintOpacities, brightColors, mutedColors} = STATE_DRAWING;

/** A fan deck of three paint cards, with a Lucide icon on a badge. */
export default function StateDrawing({
  icon: Icon,
  isMuted,
  colors = brightColors,
}) {
  const cardColors = isMuted ? mutedColors : colors;

  return (
    <svg aria-hidden height={132} viewBox="0 0 168 132" width={168}>
      <ellipse cx={86} cy={125} fill={COLORS.tile} rx={52} ry={6} />
      {cardAngles.map((angle, cardIndex) => (
        <g key={angle} transform={`rotate(${angle} 86 104)`}>
          <rect
            fill={COLORS.surface}
            height={110}
            rx={8}
            stroke={COLORS.controlBorder}
            width={44}
            x={64}
            y={8}
          />
          {tintOpacities.map((opacity, tintIndex) => (
            <rect
              fill={cardColors[cardIndex]}
              height={22}
              key={opacity}
              opacity={opacity}
              rx={4}
              width={36}
              x={68}
              y={12 + tintIndex * 24}
            />
          ))}
        </g>
      ))}
      <circle cx={86} cy={104} fill={COLORS.controlBorder} r={3.5} />
      <circle
        cx={135}
        cy={103}
        fill={COLORS.surface}
        r={22.5}
        stroke={COLORS.controlBorder}
      />
      <Icon x={123} y={91} />
    </svg>
  );
}
