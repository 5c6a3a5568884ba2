import { createValueScale } from '../../domain/charts/valueScale.js';
import { roundDecimal } from '../../domain/rounding.js';
import { formatCompactNumber } from '../../i18n/numberText.js';

const FRACTION_DECIMAL_COUNT = 3;
const GRID_LINE_COUNT = 3;

function completeLabel({ x, text, anchor = 'middle', isEmphasized = false }) {
  return { x: roundDecimal(x, FRACTION_DECIMAL_COUNT), text, anchor, isEmphasized };
}

/**
 * Converts `bars` (`{ column, value, color, isDimmed }`) and `steps` (`{ column, value }`) to
 * fractions of the plot height, measured from its top edge.
 */
export function buildWidgetChart({
  columnCount,
  bars,
  bottomLabels,
  steps = [],
  topLabels = [],
  markers = [],
  hasGrid = false,
}) {
  const scale = createValueScale(
    [...bars, ...steps].map(({ value }) => value),
    [1, 0],
  );
  const getFraction = (value) => roundDecimal(scale(value), FRACTION_DECIMAL_COUNT);
  const gridValues = hasGrid ? scale.ticks(GRID_LINE_COUNT) : [];

  return {
    columnCount,
    bars: bars.map(({ column, value, color, isDimmed = false }) => ({
      column,
      top: getFraction(Math.max(value, 0)),
      bottom: getFraction(Math.min(value, 0)),
      color,
      isDimmed,
    })),
    steps: steps.map(({ column, value }) => ({ column, y: getFraction(value) })),
    gridLines: gridValues.map((value) => ({
      y: getFraction(value),
      text: formatCompactNumber(value),
    })),
    topLabels: topLabels.map(completeLabel),
    bottomLabels: bottomLabels.map(completeLabel),
    markers,
  };
}
