import styled from 'styled-components/native';
import { colors, opacities, radii, sizes } from '../../theme/theme.js';

const Track = styled.View`
  height: ${sizes.meter}px;
  border-radius: ${radii.round}px;
  background-color: ${colors.border};
`;

const Fill = styled.View`
  min-width: ${radii.bar}px;
  height: ${sizes.meter}px;
  border-radius: ${radii.round}px;
`;

/** A horizontal bar from `startFraction` to `endFraction` of its parent's width. */
export function Meter({ startFraction = 0, endFraction, color, isDimmed }) {
  const style = {
    marginLeft: `${startFraction * 100}%`,
    width: `${(endFraction - startFraction) * 100}%`,
    backgroundColor: color,
    opacity: isDimmed ? opacities.dimmed : 1,
  };
  return <Fill style={style} />;
}

export function ProgressMeter({ label, value, max, color = colors.accent }) {
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
    >
      {value > 0 && <Meter endFraction={value / max} color={color} />}
    </Track>
  );
}
