import { GERMANY, PORTUGAL } from '../../../dev/sampleData.js';
import {
  getPollDelayMs,
  getRetryDelayMs,
  isTomorrowPublished,
} from '../../../src/domain/prices/refreshPolicy.js';
import { MINUTE_MS } from '../../../src/domain/time/units.js';
import { buildPrices, buildSlots, parseTime } from '../../helpers/builders.js';

test.each([
  [1, 1],
  [2, 2],
  [3, 4],
  [4, 8],
  [5, 16],
  [6, 30],
  [200, 30],
])('waits after failure %i for %i minutes', (failureCount, expectedMin) => {
  expect(getRetryDelayMs(failureCount)).toBe(expectedMin * MINUTE_MS);
});

test.each([
  ['12:00', 0, 60],
  ['14:00', 0, 15],
  ['14:00', 1, 30],
])('polls at %s with jitter %d after %i minutes', (time, jitter, expectedMin) => {
  expect(getPollDelayMs({ zone: GERMANY, nowMs: parseTime(time), jitter })).toBe(
    expectedMin * MINUTE_MS,
  );
});

test.each([
  [23, true],
  [22, false],
])('%i hours of tomorrow count as published in Portugal: %p', (hourCount, isExpectedPublished) => {
  const slots = buildSlots(buildPrices(hourCount), { start: '2027-01-14T00:00Z' });

  expect(isTomorrowPublished({ slots, zone: PORTUGAL, nowMs: parseTime('15:00') })).toBe(
    isExpectedPublished,
  );
});
