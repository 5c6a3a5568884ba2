import { range } from 'd3-array';
import { buildSolarBars } from '../../domain/charts/series.js';
import { getDaylightInterval } from '../../domain/solar/forecast.js';
import { countHours } from '../../domain/time/intervals.js';
import { getDayInterval } from '../../domain/time/zoneTime.js';
import { listDaylightLabels, listWeekdayLabels } from '../../i18n/axisLabels.js';
import { describeSolarDayWidget, describeSolarWeekWidget } from '../../i18n/widgetText.js';
import { selectCalendar, selectZone } from '../selectors/priceSelectors.js';
import {
  selectActiveSolarSystem,
  selectSolarDays,
  selectSolarGridWindows,
} from '../selectors/solarSelectors.js';
import { buildWidgetChart } from './widgetChart.js';

// Today and tomorrow: no forecast is published for later days.
const ENTRY_DAY_COUNT = 2;

function buildDayPanel(state) {
  const [solarDay] = selectSolarDays(state);
  const interval = getDaylightInterval(solarDay);
  const bars = buildSolarBars(solarDay, interval, selectSolarGridWindows(state));
  const bottomLabels = listDaylightLabels(interval, selectZone(state));
  return {
    ...describeSolarDayWidget(solarDay),
    chart: buildWidgetChart({ columnCount: countHours(interval), bars, bottomLabels }),
  };
}

function buildWeekPanel(state) {
  const solarDays = selectSolarDays(state);
  const bars = solarDays.map((day, column) => ({
    column,
    value: day.totalKwh,
    color: 'solar',
    isDimmed: day.isTypical,
  }));
  return {
    ...describeSolarWeekWidget(solarDays),
    chart: buildWidgetChart({
      columnCount: bars.length,
      bars,
      bottomLabels: listWeekdayLabels(solarDays),
    }),
  };
}

export function buildSolarEntries(state) {
  if (!selectActiveSolarSystem(state)) return [];
  const { zone, today } = selectCalendar(state);
  return range(today, today + ENTRY_DAY_COUNT).map((epochDay) => {
    const interval = getDayInterval(epochDay, zone);
    const dayState = { ...state, nowMs: interval.startMs };
    return { ...interval, day: buildDayPanel(dayState), week: buildWeekPanel(dayState) };
  });
}
