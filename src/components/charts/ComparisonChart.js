import { minIndex } from 'd3-array';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';
import { createValueScale } from '../../domain/charts/valueScale.js';
import { colors } from '../../theme/theme.js';
import { AreaLine } from './AreaLine.js';
import { AxisLabels, ValueAxis, VerticalRule } from './axes.js';
import { ChartLegend, LegendItem } from './ChartLegend.js';
import { ChartSelector } from './ChartSelector.js';
import { getPlotX, usePlotArea } from './plotArea.js';
import { PointMarker, SelectionOverlay } from './SelectionOverlay.js';

const SERIES = [
  { key: 'tariff', color: colors.accent, labelKey: 'prices.yourTariff' },
  { key: 'market', color: colors.text, labelKey: 'prices.market' },
];
// Room for the marker of the last point.
const RIGHT_MARGIN = 6;

function listPlottedSeries(points) {
  return SERIES.filter(({ key }) => points.some((point) => point[key] !== null));
}

const ComparisonPlot = memo(function ComparisonPlotContent({
  plot,
  scale,
  points,
  labels,
  formatTick,
}) {
  return (
    <Svg width={plot.width} height={plot.height}>
      <ValueAxis plot={plot} scale={scale} formatTick={formatTick} />
      {listPlottedSeries(points).map(({ key, color }) => (
        <AreaLine
          key={key}
          plot={plot}
          scale={scale}
          color={color}
          points={points.map((point) => ({ fraction: point.fraction, value: point[key] }))}
        />
      ))}
      <AxisLabels plot={plot} labels={labels} />
    </Svg>
  );
});

/** A tariff line over a market line. `points` are `{ fraction, tariff, market }`; values may be null. */
export function ComparisonChart({
  height,
  points,
  labels,
  formatTick,
  selectedIndex,
  ...selectorProps
}) {
  const { t } = useTranslation();
  const plot = usePlotArea({ height, axisWidth: 38, rightMargin: RIGHT_MARGIN });
  const scale = useMemo(
    () =>
      createValueScale(
        points.flatMap((point) => [point.tariff, point.market]),
        [plot.bottom, plot.top],
      ),
    [points, plot],
  );
  const selectedPoint = points[selectedIndex];

  return (
    <>
      <ChartSelector
        itemCount={points.length}
        selectedIndex={selectedIndex}
        getIndexAt={({ x }) =>
          minIndex(points, (point) => Math.abs(getPlotX(plot, point.fraction) - x))
        }
        {...selectorProps}
      >
        <ComparisonPlot
          plot={plot}
          scale={scale}
          points={points}
          labels={labels}
          formatTick={formatTick}
        />
        <SelectionOverlay plot={plot}>
          <VerticalRule isDashed plot={plot} fraction={selectedPoint.fraction} />
          {listPlottedSeries([selectedPoint]).map(({ key, color }) => (
            <PointMarker
              key={key}
              plot={plot}
              fraction={selectedPoint.fraction}
              y={scale(selectedPoint[key])}
              color={color}
            />
          ))}
        </SelectionOverlay>
      </ChartSelector>
      <ChartLegend>
        {listPlottedSeries(points).map(({ key, color, labelKey }) => (
          <LegendItem isLine key={key} label={t(labelKey)} color={color} />
        ))}
      </ChartLegend>
    </>
  );
}
