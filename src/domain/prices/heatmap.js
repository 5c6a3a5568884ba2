import { greatest, least, mean, quantile, range } from 'd3-array';
import { DAYS_PER_WEEK, HOURS_PER_DAY } from '../time/units.js';
import { getHourOfDay } from '../time/zoneTime.js';
import { listDayHours } from './hourlyPrices.js';

// Quantiles instead of the extremes, so that one spike does not compress the color scale.
const COLOR_QUANTILES = [0.05, 0.5, 0.95];
const BLOCK_HOUR_COUNT = 2;

/** Returns 24 cells by clock hour: null when missing, the first occurrence when repeated. */
function buildDayCells(dayHours, zone) {
  const cells = new Array(HOURS_PER_DAY).fill(null);
  for (const hour of dayHours) {
    cells[getHourOfDay(hour.startMs, zone)] ??= hour;
  }
  return cells;
}

function listHourBlocks(days) {
  return range(HOURS_PER_DAY - BLOCK_HOUR_COUNT + 1).map((startHour) => {
    const endHour = startHour + BLOCK_HOUR_COUNT;
    const blockCells = days.flatMap((day) => day.cells.slice(startHour, endHour));
    return { startHour, endHour, meanSpotCkWh: mean(blockCells, (cell) => cell?.spotCkWh) };
  });
}

/** Returns the 7 days ending on `today`, or null if none of them has a price. */
export function buildHeatmap({ hourlyPrices, zone, today }) {
  const days = range(today - DAYS_PER_WEEK + 1, today + 1).map((epochDay) => ({
    epochDay,
    cells: buildDayCells(listDayHours(hourlyPrices, epochDay, zone), zone),
  }));
  const spotPrices = days.flatMap((day) => day.cells.filter(Boolean)).map((cell) => cell.spotCkWh);
  if (spotPrices.length === 0) return null;

  const blocks = listHourBlocks(days);
  return {
    days,
    colorStopsCkWh: COLOR_QUANTILES.map((fraction) => quantile(spotPrices, fraction)),
    lowestBlock: least(blocks, (block) => block.meanSpotCkWh),
    highestBlock: greatest(blocks, (block) => block.meanSpotCkWh),
  };
}
