import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useAppStore } from '../../contexts/StoreContext.js';
import { buildPriceBars } from '../../domain/charts/series.js';
import { getTimeFraction } from '../../domain/charts/timeAxis.js';
import { createValueScale } from '../../domain/charts/valueScale.js';
import { countHours } from '../../domain/time/intervals.js';
import { ceilToStep, DAY_MS, HOUR_MS } from '../../domain/time/units.js';
import { listLabelsFromNow } from '../../i18n/axisLabels.js';
import { formatTimeRange } from '../../i18n/timeText.js';
import {
  selectCurrentHourMs,
  selectHourlyPrices,
  selectZone,
} from '../../store/selectors/priceSelectors.js';
import { colors, opacities, radii } from '../../theme/theme.js';
import { AxisLabels } from './axes.js';
import { Bars } from './Bars.js';
import { getPlotX, usePlotArea } from './plotArea.js';

const MAX_DURATION_MS = 2 * DAY_MS;

/** The market prices of the next 24 to 48 hours, with a frame around `window`. */
export function WindowChart({ window, height }) {
  const { t } = useTranslation();
  const hourlyPrices = useAppStore(selectHourlyPrices);
  const zone = useAppStore(selectZone);
  const startMs = useAppStore(selectCurrentHourMs);
  // The margins keep the frame's stroke inside the drawing.
  const plot = usePlotArea({ height, axisWidth: 1, rightMargin: 1 });

  const durationMs = Math.max(DAY_MS, ceilToStep(window.endMs, HOUR_MS) - startMs);
  const interval = { startMs, endMs: startMs + Math.min(durationMs, MAX_DURATION_MS) };
  const bars = buildPriceBars(hourlyPrices, interval, window);
  const scale = createValueScale(
    bars.map((bar) => bar.value),
    [plot.bottom, plot.top],
  );
  const [frameLeft, frameRight] = [window.startMs, window.endMs].map((instantMs) =>
    getPlotX(plot, Math.min(1, getTimeFraction(instantMs, interval))),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('charts.windowLabel', { range: formatTimeRange(window, zone) })}
    >
      <Svg width={plot.width} height={plot.height}>
        <Rect
          x={frameLeft}
          y={plot.top}
          width={frameRight - frameLeft}
          height={plot.bottom - plot.top + radii.bar}
          rx={radii.bar}
          fill={colors.accent}
          fillOpacity={opacities.tint}
          stroke={colors.accent}
        />
        <Bars plot={plot} scale={scale} bars={bars} columnCount={countHours(interval)} />
        <AxisLabels plot={plot} labels={listLabelsFromNow(interval, zone)} />
      </Svg>
    </View>
  );
}
