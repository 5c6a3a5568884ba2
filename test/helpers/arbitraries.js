import * as fc from 'fast-check';
import { MONDAY_TO_SUNDAY } from '../../src/domain/time/calendar.js';

export const PROPERTY_OPTIONS = { seed: 20270113, numRuns: 150 };

export const minuteArbitrary = fc.integer({ min: 0, max: 1439 });

/** German midnights: an ordinary day and the eves of both clock changes. */
export const startArbitrary = fc.constantFrom(
  '2027-01-13T00:00+01:00',
  '2027-03-27T00:00+01:00',
  '2027-10-30T00:00+02:00',
);

export const periodArbitrary = fc.record({
  days: fc.subarray(MONDAY_TO_SUNDAY, { minLength: 1 }),
  startMinute: minuteArbitrary,
  endMinute: minuteArbitrary,
  priceCkWh: fc.integer({ min: 0, max: 200 }),
});
