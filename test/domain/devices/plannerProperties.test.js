import { min, range, sum } from 'd3-array';
import * as fc from 'fast-check';
import { buildTariff, GERMANY } from '../../../dev/sampleData.js';
import { findCheapestWindow } from '../../../src/domain/devices/findCheapestWindow.js';
import { MONDAY_TO_SUNDAY } from '../../../src/domain/time/calendar.js';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units.js';
import { minuteArbitrary, PROPERTY_OPTIONS } from '../../helpers/arbitraries.js';
import { buildSlots, parseTime } from '../../helpers/builders.js';

// The brute force counts minutes from this instant and shares no code with the planner.
const ORIGIN_MS = parseTime('00:00');

const caseArbitrary = fc.record({
  nowMinute: minuteArbitrary,
  prices: fc.array(fc.integer({ min: -100, max: 400 }), { minLength: 288, maxLength: 288 }),
  solarKw: fc.array(fc.integer({ min: 0, max: 3 }), { minLength: 72, maxLength: 72 }),
  offPeakStartMinute: minuteArbitrary,
  device: fc.record({
    powerKw: fc.integer({ min: 1, max: 5 }),
    runMin: fc.integer({ min: 10, max: 400 }),
    earliestStartMinute: minuteArbitrary,
    finishByMinute: minuteArbitrary,
    useSolar: fc.boolean(),
  }),
});

function runPlanner({ nowMinute, prices, solarKw, offPeakStartMinute, device }) {
  const offPeak = {
    days: MONDAY_TO_SUNDAY,
    startMinute: offPeakStartMinute,
    endMinute: (offPeakStartMinute + 480) % 1440,
    priceCkWh: 5,
  };
  return findCheapestWindow({
    device: { kind: 'other', ...device },
    slots: buildSlots(prices, { resolutionMin: 15 }),
    zone: GERMANY,
    tariffs: [buildTariff({ type: 'spotIndexed', markupCkWh: 18, periods: [offPeak] })],
    solarHours: solarKw.map((predictedKwh, hour) => ({
      startMs: ORIGIN_MS + hour * HOUR_MS,
      predictedKwh,
    })),
    nowMs: ORIGIN_MS + nowMinute * MINUTE_MS,
  });
}

function listAllowedStartMinutes({ nowMinute, device }) {
  const lengthMin = (device.finishByMinute - device.earliestStartMinute + 1440) % 1440 || 1440;
  for (const dayOffset of [-1, 0, 1]) {
    const opening = dayOffset * 1440 + device.earliestStartMinute;
    const minutes = range(Math.max(opening, nowMinute), opening + lengthMin - device.runMin + 1);
    const quarterHours = minutes.filter((minute) => minute % 15 === 0);
    if (quarterHours.length > 0) return quarterHours;
  }
  return [];
}

function sumCostByMinute({ prices, solarKw, offPeakStartMinute, device }, startMinute) {
  return sum(range(startMinute, startMinute + device.runMin), (minute) => {
    const isOffPeak = (minute - offPeakStartMinute + 1440) % 1440 < 480;
    const priceCkWh = (isOffPeak ? 5 : 18) + (prices[Math.floor(minute / 15)] / 10) * 1.19;
    const gridKw = Math.max(
      0,
      device.powerKw - (device.useSolar ? solarKw[Math.floor(minute / 60)] : 0),
    );
    return (gridKw * priceCkWh) / 60 / 100;
  });
}

test('the planned cost equals a minute-by-minute brute force', () => {
  const property = fc.property(caseArbitrary, (testCase) => {
    const startMinutes = listAllowedStartMinutes(testCase);
    fc.pre(startMinutes.length > 0);

    const expectedCostEur = min(startMinutes, (minute) => sumCostByMinute(testCase, minute));

    expect(runPlanner(testCase).costEur).toBeCloseTo(expectedCostEur, 8);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test("the planned start never leaves the user's limits", () => {
  const property = fc.property(caseArbitrary, (testCase) => {
    const allowedStarts = listAllowedStartMinutes(testCase).map(
      (minute) => ORIGIN_MS + minute * MINUTE_MS,
    );

    expect(allowedStarts.length > 0 ? allowedStarts : [null]).toContain(
      runPlanner(testCase).startMs,
    );
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
