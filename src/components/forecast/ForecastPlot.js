import { curveLinear } from 'd3-shape';
import { memo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useAppStore } from '../../contexts/StoreContext.js';
import { buildPriceBars, buildTariffSteps } from '../../domain/charts/series.js';
import { getTimeFraction } from '../../domain/charts/timeAxis.js';
import { HOUR_MS } from '../../domain/time/units.js';
import { listDayLabels, listHourLabels } from '../../i18n/axisLabels.js';
import { selectCurrentHourMs, selectZone } from '../../store/selectors/priceSelectors.js';
import { colors } from '../../theme/theme.js';
import { AreaLine } from '../charts/AreaLine.js';
import { AxisLabels, ValueAxis, VerticalRule } from '../charts/axes.js';
import { Bars } from '../charts/Bars.js';
import { UnpublishedArea } from './UnpublishedArea.js';

/** Returns both ends of each step, and a null point wherever an hour is missing. */
function listStepPoints(steps, columnCount) {
  return steps.flatMap(({ column, value }, index) => {
    const stepEnds = [column, column + 1].map((edge) => ({ fraction: edge / columnCount, value }));
    const isContinued = steps[index + 1]?.column === column + 1;
    return isContinued ? stepEnds : [...stepEnds, { value: null }];
  });
}

/** The 48-hour chart without its selection. `geometry` comes from `useForecastGeometry`. */
export const ForecastPlot = memo(function ForecastPlotContent({ geometry }) {
  const zone = useAppStore(selectZone);
  const currentHourMs = useAppStore(selectCurrentHourMs);
  const { plot, scale, interval, midnightMs, hours, columnCount } = geometry;

  const nowX = getTimeFraction(currentHourMs + HOUR_MS / 2, interval);
  const midnightX = getTimeFraction(midnightMs, interval);
  const bars = buildPriceBars(hours, interval, { ...interval, startMs: currentHourMs });
  const tariffPoints = listStepPoints(buildTariffSteps(hours, interval), columnCount);

  return (
    <View>
      <Svg width={plot.width} height={plot.height}>
        <ValueAxis plot={plot} scale={scale} />
        <VerticalRule plot={plot} fraction={midnightX} />
        <VerticalRule isDashed plot={plot} fraction={nowX} />
        <Bars plot={plot} scale={scale} bars={bars} columnCount={columnCount} />
        {tariffPoints.length > 0 && (
          <AreaLine
            plot={plot}
            scale={scale}
            points={tariffPoints}
            color={colors.accent}
            curve={curveLinear}
          />
        )}
        <AxisLabels isAbove plot={plot} labels={listDayLabels(nowX, midnightX)} />
        <AxisLabels plot={plot} labels={listHourLabels(interval, zone)} />
      </Svg>
      {hours.at(-1).startMs < midnightMs && <UnpublishedArea plot={plot} midnightX={midnightX} />}
    </View>
  );
});
