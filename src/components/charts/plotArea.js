import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../../theme/theme.js';

const PANEL_INSET = spacing.screen + spacing.card + sizes.border;
const LABEL_ROW_HEIGHT = 22;
const EDGE_MARGIN = 6;

/** Returns the size of a chart that fills a panel's width, and the edges of its plot. */
export function usePlotArea({ height, axisWidth = 0, rightMargin = 0, hasTopLabels = false }) {
  const width = useWindowDimensions().width - 2 * PANEL_INSET;
  return useMemo(
    () => ({
      width,
      height,
      left: axisWidth,
      right: width - rightMargin,
      top: hasTopLabels ? LABEL_ROW_HEIGHT : EDGE_MARGIN,
      bottom: height - LABEL_ROW_HEIGHT,
    }),
    [width, height, axisWidth, rightMargin, hasTopLabels],
  );
}

export function getPlotX(plot, fraction) {
  return plot.left + fraction * (plot.right - plot.left);
}

/** Returns which of `columnCount` equal columns contains `x`, or the nearest column. */
export function getColumnAt(plot, x, columnCount) {
  const column = Math.floor(((x - plot.left) / (plot.right - plot.left)) * columnCount);
  return clampIndex(column, columnCount);
}

export function clampIndex(index, count) {
  return Math.min(Math.max(index, 0), count - 1);
}
