import { pairs } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { summarizeMarket } from '../../domain/prices/hourlyPrices.js';
import { createDayPricing } from '../../domain/tariffs/dayPricing.js';
import { HOUR_MS } from '../../domain/time/units.js';
import { getEpochDay } from '../../domain/time/zoneTime.js';
import { describeWidgetPrice, describeWidgetWindow } from '../../i18n/widgetText.js';
import {
  selectCurrentHourMs,
  selectCurrentPrice,
  selectCurrentTariff,
  selectForecast,
  selectHourlyPrices,
  selectNextCheapWindow,
  selectTodayHours,
  selectZone,
} from '../selectors/priceSelectors.js';
import { selectIsUnlocked } from '../selectors/proSelectors.js';
import { buildForecastChart, buildUpcomingChart } from './priceCharts.js';

/** Splits `hour` into intervals at each tariff period boundary within it. */
function splitAtRateChanges(hour, { tariffs, zone }) {
  const hourEndMs = hour.startMs + HOUR_MS;
  const epochDay = getEpochDay(hour.startMs, zone);
  const { rateIntervals } = createDayPricing({ tariffs, zone, epochDay, dayHours: [] });
  const rateChanges = rateIntervals
    .map((rate) => rate.startMs)
    .filter((changeMs) => changeMs > hour.startMs && changeMs < hourEndMs);
  return pairs([hour.startMs, ...rateChanges, hourEndMs], (startMs, endMs) => ({ startMs, endMs }));
}

function getGaugeFraction(price, dayHours) {
  const { lowestHour, highestHour } = summarizeMarket(dayHours);
  return scaleLinear([lowestHour.spotCkWh, highestHour.spotCkWh], [0, 1])(price.spotCkWh);
}

/** Describes what the app would show at `state.nowMs`. */
function buildPriceEntry(state) {
  const zone = selectZone(state);
  const price = selectCurrentPrice(state);
  const chartInputs = {
    hourlyPrices: selectHourlyPrices(state),
    forecast: selectForecast(state),
    currentHourMs: price.startMs,
    zone,
  };
  const textInputs = {
    cheapWindow: selectNextCheapWindow(state),
    tariff: selectCurrentTariff(state),
    nowMs: state.nowMs,
    price,
    zone,
  };
  return {
    tier: price.tier,
    gaugeFraction: getGaugeFraction(price, selectTodayHours(state)),
    ...describeWidgetPrice(textInputs),
    ...describeWidgetWindow(textInputs),
    upcomingChart: buildUpcomingChart(chartInputs),
    forecastChart: selectIsUnlocked(state, 'proWidgets') ? buildForecastChart(chartInputs) : null,
  };
}

/** Returns one entry per published hour from the current one, and per tariff period boundary. */
export function buildPriceEntries(state) {
  const currentHourMs = selectCurrentHourMs(state);
  return selectHourlyPrices(state)
    .filter((hour) => hour.startMs >= currentHourMs)
    .flatMap((hour) =>
      splitAtRateChanges(hour, { tariffs: state.tariffs, zone: selectZone(state) }),
    )
    .map((interval) => ({
      ...interval,
      ...buildPriceEntry({ ...state, nowMs: interval.startMs }),
    }));
}
