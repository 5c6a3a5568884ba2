import { groups } from 'd3-array';
import { computeDifference, PRICE_DECIMAL_COUNT } from '../prices/difference.js';
import { roundDecimal } from '../rounding.js';
import { formatIsoDate } from '../time/calendar.js';
import { getEpochDay, getHourOfDay } from '../time/zoneTime.js';

const HEADER = 'date,hour,zone,spot_ckwh,tariff_ckwh,delta_ckwh,tier';

function formatPriceCell(priceCkWh) {
  if (priceCkWh === null) return '';
  return roundDecimal(priceCkWh, PRICE_DECIMAL_COUNT).toFixed(PRICE_DECIMAL_COUNT);
}

function formatRow(isoDate, hour, zone) {
  const deltaCkWh = hour.tariffCkWh === null ? null : computeDifference(hour).differenceCkWh;
  return [
    isoDate,
    getHourOfDay(hour.startMs, zone),
    zone.shortName,
    formatPriceCell(hour.spotCkWh),
    formatPriceCell(hour.tariffCkWh),
    formatPriceCell(deltaCkWh),
    hour.tier,
  ].join(',');
}

/** No cell holds user text, a comma or a quote, so none needs escaping. */
export function formatPriceCsv({ hourlyPrices, zone }) {
  const days = groups(hourlyPrices, (hour) => getEpochDay(hour.startMs, zone));
  const rows = days.flatMap(([epochDay, dayHours]) => {
    const isoDate = formatIsoDate(epochDay);
    return dayHours.map((hour) => formatRow(isoDate, hour, zone));
  });
  return `${[HEADER, ...rows].join('\n')}\n`;
}
