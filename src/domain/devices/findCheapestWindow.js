import { least, range } from 'd3-array';
import { computeCostEur } from '../prices/cost.js';
import { getOverlapMs, sliceByInterval } from '../time/intervals.js';
import { floorToStep, HOUR_MS, MINUTE_MS, QUARTER_HOUR_MS } from '../time/units.js';
import { getEpochDay } from '../time/zoneTime.js';
import { findAllowedInterval } from './allowedInterval.js';
import { buildCostSegments } from './costSegments.js';
import { getDeviceLoad } from './device.js';

/**
 * @typedef {object} Suggestion
 * @property {'found' | 'infeasible' | 'awaitingPrices'} status
 * @property {number | null} startMs Null unless `found`, as are `endMs` and `costEur`.
 * @property {number | null} endMs
 * @property {number | null} costEur
 * @property {number | null} savingEur Against starting now, signed; null if that cost is unknown.
 * @property {boolean} isProvisional The allowed interval reaches past the published prices.
 * @property {boolean} isCostConstant Every candidate costs the same as starting now.
 * @property {boolean} isCoveredBySolar The window draws no power from the grid.
 * @property {number} deadlineMs End of the allowed interval.
 * @property {number} deadlineDay Local day of `deadlineMs`, which identifies the allowed interval.
 * @property {number} shortfallMin Minutes by which the run exceeds the allowed interval.
 */

const COST_TOLERANCE_EUR = 1e-9;

const NO_WINDOW = {
  startMs: null,
  endMs: null,
  costEur: null,
  savingEur: null,
  isProvisional: false,
  isCostConstant: false,
  isCoveredBySolar: false,
};

/** Returns the cost of `run` at the price `priceKey`, or null if any part of it has no price. */
function sumCostEur(runSegments, run, priceKey) {
  let costEur = 0;
  for (const segment of runSegments) {
    const overlapMs = getOverlapMs(segment, run);
    if (segment[priceKey] === null) return null;
    costEur += computeCostEur((segment.gridKw * overlapMs) / HOUR_MS, segment[priceKey]);
  }
  return costEur;
}

function evaluateRun(segments, startMs, runMs) {
  const endMs = startMs + runMs;
  const runSegments = sliceByInterval(segments, {
    startMs: floorToStep(startMs, QUARTER_HOUR_MS),
    endMs,
  });
  return {
    startMs,
    endMs,
    costEur: sumCostEur(runSegments, { startMs, endMs }, 'billedCkWh'),
    marketCostEur: sumCostEur(runSegments, { startMs, endMs }, 'spotCkWh'),
    isCoveredBySolar: runSegments.every((segment) => segment.gridKw === 0),
  };
}

/** Orders ascending, with null last and differences within the tolerance equal. */
function compareCosts(firstEur, secondEur) {
  if (firstEur === secondEur) return 0;
  if (firstEur === null) return 1;
  if (secondEur === null) return -1;
  return Math.abs(firstEur - secondEur) <= COST_TOLERANCE_EUR ? 0 : firstEur - secondEur;
}

function compareRuns(first, second) {
  return (
    compareCosts(first.costEur, second.costEur) ||
    compareCosts(first.marketCostEur, second.marketCostEur) ||
    first.startMs - second.startMs
  );
}

/** @returns {Suggestion} */
export function findCheapestWindow({ device, slots, zone, tariffs, solarHours, nowMs }) {
  const { powerKw, runMin } = getDeviceLoad(device);
  const runMs = runMin * MINUTE_MS;
  const allowed = findAllowedInterval({ device, zone, nowMs, runMs });
  const latestStartMs = allowed.endMs - runMs;
  const limits = {
    deadlineMs: allowed.endMs,
    deadlineDay: getEpochDay(allowed.endMs, zone),
    shortfallMin: Math.max(0, (allowed.startMs - latestStartMs) / MINUTE_MS),
  };
  if (limits.shortfallMin > 0) return { status: 'infeasible', ...NO_WINDOW, ...limits };

  const segments = buildCostSegments({
    interval: { startMs: nowMs, endMs: allowed.endMs },
    solarHours: device.useSolar ? solarHours : [],
    powerKw,
    slots,
    zone,
    tariffs,
  });
  const candidates = range(allowed.startMs, latestStartMs + 1, QUARTER_HOUR_MS)
    .map((startMs) => evaluateRun(segments, startMs, runMs))
    .filter((run) => run.costEur !== null);
  if (candidates.length === 0) return { status: 'awaitingPrices', ...NO_WINDOW, ...limits };

  const cheapestRun = least(candidates, compareRuns);
  const immediateCostEur = evaluateRun(segments, nowMs, runMs).costEur;
  return {
    status: 'found',
    startMs: cheapestRun.startMs,
    endMs: cheapestRun.endMs,
    costEur: cheapestRun.costEur,
    isCoveredBySolar: cheapestRun.isCoveredBySolar,
    savingEur: immediateCostEur === null ? null : immediateCostEur - cheapestRun.costEur,
    isProvisional: sliceByInterval(segments, allowed).some((segment) => segment.spotCkWh === null),
    isCostConstant: candidates.every((run) => compareCosts(run.costEur, immediateCostEur) === 0),
    ...limits,
  };
}
