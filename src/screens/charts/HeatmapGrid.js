import { scaleLinear } from 'd3-scale';
import { memo } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { AxisLabels, AxisText } from '../../components/charts/axes.js';
import { ChartSelector } from '../../components/charts/ChartSelector.js';
import {
  clampIndex,
  getColumnAt,
  getPlotX,
  usePlotArea,
} from '../../components/charts/plotArea.js';
import { SelectionOverlay } from '../../components/charts/SelectionOverlay.js';
import { DAYS_PER_WEEK, HOURS_PER_DAY } from '../../domain/time/units.js';
import { listWeekdayLabels } from '../../i18n/axisLabels.js';
import { formatTwoDigits } from '../../i18n/timeText.js';
import { chartHeights, colors, heatColors } from '../../theme/theme.js';

const CELL_GAP = 2;
const LABELLED_HOURS = [0, 6, 12, 18, 23];
const MISSING_CELL_STYLE = { fill: 'none', stroke: colors.border, strokeDasharray: '3 2' };

export function createHeatScale(heatmap) {
  return scaleLinear(heatmap.colorStopsCkWh, heatColors).clamp(true);
}

/** Cells are indexed in chronological order. */
export function getCellPosition(cellIndex) {
  return { dayIndex: Math.floor(cellIndex / HOURS_PER_DAY), hourOfDay: cellIndex % HOURS_PER_DAY };
}

function getRowHeight(plot) {
  return (plot.height - plot.top) / HOURS_PER_DAY;
}

function GridCell({ plot, dayIndex, hourOfDay, ...rectProps }) {
  return (
    <Rect
      x={getPlotX(plot, dayIndex / DAYS_PER_WEEK) + CELL_GAP / 2}
      y={plot.top + hourOfDay * getRowHeight(plot) + CELL_GAP / 2}
      width={(plot.right - plot.left) / DAYS_PER_WEEK - CELL_GAP}
      height={getRowHeight(plot) - CELL_GAP}
      rx={3}
      {...rectProps}
    />
  );
}

const GridPlot = memo(function GridPlotContent({ plot, heatmap }) {
  const getColor = createHeatScale(heatmap);
  const dayLabels = listWeekdayLabels(heatmap.days).map((label, index) => ({
    ...label,
    isEmphasized: index === DAYS_PER_WEEK - 1,
  }));

  return (
    <Svg width={plot.width} height={plot.height}>
      <AxisLabels isAbove plot={plot} labels={dayLabels} />
      {LABELLED_HOURS.map((hourOfDay) => (
        <AxisText
          key={hourOfDay}
          x={0}
          y={plot.top + (hourOfDay + 0.5) * getRowHeight(plot)}
          anchor="start"
        >
          {formatTwoDigits(hourOfDay)}
        </AxisText>
      ))}
      {heatmap.days
        .flatMap((day) => day.cells)
        .map((cell, cellIndex) => {
          const cellStyle = cell ? { fill: getColor(cell.spotCkWh) } : MISSING_CELL_STYLE;
          return (
            <GridCell key={cellIndex} plot={plot} {...getCellPosition(cellIndex)} {...cellStyle} />
          );
        })}
    </Svg>
  );
});

export function HeatmapGrid({ heatmap, selectedIndex, ...selectorProps }) {
  const plot = usePlotArea({ height: chartHeights.heatmap, axisWidth: 22, hasTopLabels: true });

  function getIndexAt({ x, y }) {
    const hourOfDay = clampIndex(Math.floor((y - plot.top) / getRowHeight(plot)), HOURS_PER_DAY);
    return getColumnAt(plot, x, DAYS_PER_WEEK) * HOURS_PER_DAY + hourOfDay;
  }

  return (
    <ChartSelector
      itemCount={DAYS_PER_WEEK * HOURS_PER_DAY}
      selectedIndex={selectedIndex}
      getIndexAt={getIndexAt}
      {...selectorProps}
    >
      <GridPlot plot={plot} heatmap={heatmap} />
      <SelectionOverlay plot={plot}>
        <GridCell
          plot={plot}
          {...getCellPosition(selectedIndex)}
          fill="none"
          stroke={colors.text}
          strokeWidth={2}
        />
      </SelectionOverlay>
    </ChartSelector>
  );
}
