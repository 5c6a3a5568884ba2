import { memo } from 'react';
import Svg from 'react-native-svg';
import { createValueScale } from '../../domain/charts/valueScale.js';
import { AxisLabels, ValueAxis } from './axes.js';
import { Bars } from './Bars.js';
import { ChartSelector } from './ChartSelector.js';
import { getColumnAt, usePlotArea } from './plotArea.js';
import { ColumnBand, SelectionOverlay } from './SelectionOverlay.js';

const FRONT_BAR_WIDTH_SHARE = 0.4;

const BarPlot = memo(function BarPlotContent({ plot, chart }) {
  const { columnCount, bars, frontBars = [], labels } = chart;
  const scale = createValueScale(
    [...bars, ...frontBars].map((bar) => bar.value),
    [plot.bottom, plot.top],
  );
  return (
    <Svg width={plot.width} height={plot.height}>
      {plot.left > 0 && <ValueAxis plot={plot} scale={scale} />}
      <Bars plot={plot} scale={scale} columnCount={columnCount} bars={bars} />
      <Bars
        plot={plot}
        scale={scale}
        columnCount={columnCount}
        bars={frontBars}
        widthShare={FRONT_BAR_WIDTH_SHARE}
      />
      <AxisLabels plot={plot} labels={labels} />
    </Svg>
  );
});

/** `chart` is `{ columnCount, bars, labels }`, with optional narrower `frontBars`. */
export function BarChart({ chart, height }) {
  return <BarPlot plot={usePlotArea({ height })} chart={chart} />;
}

/** A `BarChart` with a `ChartSelector`. Memoize `chart`, so that a selection redraws no bar. */
export function SelectableBarChart({ chart, height, axisWidth, selectedIndex, ...selectorProps }) {
  const plot = usePlotArea({ height, axisWidth });
  return (
    <ChartSelector
      itemCount={chart.bars.length}
      selectedIndex={selectedIndex}
      getIndexAt={({ x }) => getColumnAt(plot, x, chart.columnCount)}
      {...selectorProps}
    >
      <BarPlot plot={plot} chart={chart} />
      <SelectionOverlay plot={plot}>
        <ColumnBand plot={plot} column={selectedIndex} columnCount={chart.columnCount} />
      </SelectionOverlay>
    </ChartSelector>
  );
}
