import { Rect } from 'react-native-svg';
import { colors, opacities, radii } from '../../theme/theme.js';

const BAR_WIDTH_SHARE = 0.74;
// Keeps a value of zero visible.
const MIN_BAR_HEIGHT = 2;

/** Draws `bars` from `src/domain/charts/series.js` on the zero baseline of `scale`. */
export function Bars({ plot, scale, bars, columnCount, widthShare = BAR_WIDTH_SHARE }) {
  const columnWidth = (plot.right - plot.left) / columnCount;
  const barWidth = columnWidth * widthShare;
  const baselineY = scale(0);

  return bars.map(({ column, value, color, isDimmed }) => {
    const height = Math.max(MIN_BAR_HEIGHT, Math.abs(scale(value) - baselineY));
    return (
      <Rect
        key={column}
        x={plot.left + (column + 0.5) * columnWidth - barWidth / 2}
        y={value < 0 ? baselineY : baselineY - height}
        width={barWidth}
        height={height}
        rx={Math.min(radii.bar, barWidth / 2.6, height / 2)}
        fill={colors[color]}
        fillOpacity={isDimmed ? opacities.dimmed : 1}
      />
    );
  });
}
