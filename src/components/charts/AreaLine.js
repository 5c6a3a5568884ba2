import { area, curveMonotoneX } from 'd3-shape';
import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '../../theme/theme.js';
import { getPlotX } from './plotArea.js';

const DENSE_POINT_COUNT = 200;

/** Draws `points` (`{ fraction, value }`) as a line over a gradient. A null value leaves a gap. */
export function AreaLine({ plot, scale, points, color, curve = curveMonotoneX }) {
  const gradientId = useId();
  const buildAreaPath = area()
    .defined((point) => point.value !== null)
    .x((point) => getPlotX(plot, point.fraction))
    .y0(scale(0))
    .y1((point) => scale(point.value))
    .curve(curve);
  const buildLinePath = buildAreaPath.lineY1();
  const lineProps = {
    d: buildLinePath(points),
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
  const strokeWidth = points.length > DENSE_POINT_COUNT ? 1 : 2;

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.2} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={buildAreaPath(points)} fill={`url(#${gradientId})`} />
      {/* The outline keeps the line legible where it crosses bars. */}
      <Path {...lineProps} stroke={colors.surface} strokeWidth={strokeWidth + 1.5} />
      <Path {...lineProps} stroke={color} strokeWidth={strokeWidth} />
    </>
  );
}
