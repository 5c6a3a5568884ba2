import Svg, { Circle, Rect } from 'react-native-svg';
import { colors } from '../../theme/theme.js';

export function Logo({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={24} fill={colors.raised} />
      <Circle cx={26} cy={26.5} r={8.5} fill={colors.accent} />
      <Rect x={26} y={23.5} width={56} height={6} rx={3} fill={colors.accent} />
      <Rect x={18} y={60} width={16} height={22} rx={4} fill={colors.cheap} />
      <Rect x={42} y={41} width={16} height={41} rx={4} fill={colors.expensive} />
      <Rect x={66} y={52} width={16} height={30} rx={4} fill={colors.medium} />
    </Svg>
  );
}
