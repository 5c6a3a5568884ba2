import { DAY_MS, MINUTE_MS } from '../domain/time/units.js';
import { listElements } from './marketDocument.js';
import { DocumentError } from './SourceError.js';

const MINUTES_BY_RESOLUTION = new Map([
  ['PT15M', 15],
  ['PT60M', 60],
]);
const MAX_PERIOD_MS = 366 * DAY_MS;
const NUMBER_PATTERN = /^[+-]?\d+(\.\d+)?$/;
// Without the Z, Date.parse would read the time in the phone's time zone.
const UTC_TIME_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d)?Z$/;
// With this curve type an omitted position repeats the previous value; otherwise it is a gap.
const VARIABLE_BLOCK_CURVE = 'A03';

function createFieldError(fieldName, value, expectation) {
  return new DocumentError(
    `Invalid ${fieldName} ${JSON.stringify(value)}: expected ${expectation}`,
  );
}

function readNumber(element, fieldName) {
  const text = element[fieldName];
  const value = typeof text === 'string' && NUMBER_PATTERN.test(text) ? Number(text) : NaN;
  if (!Number.isFinite(value)) throw createFieldError(fieldName, text, 'a number');
  return value;
}

function parseUtcTime(text) {
  return typeof text === 'string' && UTC_TIME_PATTERN.test(text) ? Date.parse(text) : NaN;
}

function readTimeAxis({ resolution, timeInterval }) {
  const resolutionMin = MINUTES_BY_RESOLUTION.get(resolution);
  if (!resolutionMin) throw createFieldError('resolution', resolution, 'PT15M or PT60M');

  const stepMs = resolutionMin * MINUTE_MS;
  const startMs = parseUtcTime(timeInterval?.start);
  const durationMs = parseUtcTime(timeInterval?.end) - startMs;
  const isAligned = startMs % stepMs === 0 && durationMs % stepMs === 0;
  if (!isAligned || durationMs <= 0 || durationMs > MAX_PERIOD_MS) {
    throw createFieldError('timeInterval', timeInterval, `whole ${resolution} steps, up to a year`);
  }
  return { startMs, stepMs, resolutionMin, positionCount: durationMs / stepMs };
}

/** Returns a sparse array of the period's values, indexed by position − 1. */
function readPointValues(period, valueField, positionCount) {
  const values = new Array(positionCount);
  for (const point of listElements(period.Point)) {
    const position = readNumber(point, 'position');
    if (!Number.isInteger(position) || position < 1 || position > positionCount) {
      throw createFieldError('position', position, `1 to ${positionCount}`);
    }
    values[position - 1] = readNumber(point, valueField);
  }
  return values;
}

function expandPeriod(period, curveType, valueField) {
  const { startMs, stepMs, resolutionMin, positionCount } = readTimeAxis(period);
  const values = readPointValues(period, valueField, positionCount);
  const samples = [];
  for (let index = 0; index < positionCount; index += 1) {
    if (curveType === VARIABLE_BLOCK_CURVE) values[index] ??= values[index - 1];
    if (values[index] === undefined) continue;
    samples.push({ startMs: startMs + index * stepMs, resolutionMin, value: values[index] });
  }
  return samples;
}

/** Returns sorted `[{ startMs, resolutionMin, value }]`. Where samples overlap, the first is kept. */
export function expandTimeSeries(seriesList, valueField) {
  const samples = seriesList
    .flatMap((series) =>
      listElements(series.Period).flatMap((period) =>
        expandPeriod(period, series.curveType, valueField),
      ),
    )
    .sort((first, second) => first.startMs - second.startMs);

  const distinctSamples = [];
  let coveredUntilMs = -Infinity;
  for (const sample of samples) {
    if (sample.startMs < coveredUntilMs) continue;
    distinctSamples.push(sample);
    coveredUntilMs = sample.startMs + sample.resolutionMin * MINUTE_MS;
  }
  return distinctSamples;
}
