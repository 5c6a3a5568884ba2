import { buildPriceBars, buildTariffSteps } from '../../domain/charts/series.js';
import { getTimeFraction } from '../../domain/charts/timeAxis.js';
import { countHours } from '../../domain/time/intervals.js';
import { DAY_MS, HOUR_MS } from '../../domain/time/units.js';
import { listDayLabels, listHourLabels, listLabelsFromNow } from '../../i18n/axisLabels.js';
import { buildWidgetChart } from './widgetChart.js';

/** Returns the chart of the 24 hours from `currentHourMs`. */
export function buildUpcomingChart({ hourlyPrices, zone, currentHourMs }) {
  const interval = { startMs: currentHourMs, endMs: currentHourMs + DAY_MS };
  return buildWidgetChart({
    columnCount: countHours(interval),
    bars: buildPriceBars(hourlyPrices, interval, interval),
    bottomLabels: listLabelsFromNow(interval, zone),
  });
}

/** Returns the chart of today and tomorrow, with the tariff line. */
export function buildForecastChart({ forecast, zone, currentHourMs }) {
  const { interval, midnightMs, hours } = forecast;
  const nowX = getTimeFraction(currentHourMs + HOUR_MS / 2, interval);
  const midnightX = getTimeFraction(midnightMs, interval);
  return buildWidgetChart({
    columnCount: countHours(interval),
    bars: buildPriceBars(hours, interval, { ...interval, startMs: currentHourMs }),
    steps: buildTariffSteps(hours, interval),
    topLabels: listDayLabels(nowX, midnightX),
    bottomLabels: listHourLabels(interval, zone),
    markers: [
      { x: nowX, isDashed: true },
      { x: midnightX, isDashed: false },
    ],
    hasGrid: true,
  });
}
