import { StyleSheet } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { colors, opacities, radii } from '../../theme/theme.js';
import { getPlotX } from './plotArea.js';

const MIN_BAND_WIDTH = 10;

/** A second drawing surface over a chart, so that moving the selection redraws no data. */
export function SelectionOverlay({ plot, children }) {
  return (
    <Svg width={plot.width} height={plot.height} style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}

export function ColumnBand({ plot, column, columnCount }) {
  const width = Math.max(MIN_BAND_WIDTH, (plot.right - plot.left) / columnCount);
  return (
    <Rect
      x={getPlotX(plot, (column + 0.5) / columnCount) - width / 2}
      y={plot.top}
      width={width}
      height={plot.bottom - plot.top + 3}
      rx={radii.bar}
      fill={colors.text}
      fillOpacity={opacities.tint}
    />
  );
}

export function PointMarker({ plot, fraction, y, color }) {
  return (
    <Circle
      cx={getPlotX(plot, fraction)}
      cy={y}
      r={4.5}
      fill={color}
      stroke={colors.surface}
      strokeWidth={2}
    />
  );
}
