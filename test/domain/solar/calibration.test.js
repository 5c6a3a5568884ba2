import { GERMANY, SOLAR_SYSTEM } from '../../../dev/sampleData.js';
import { computeCalibration, getLoggableDays } from '../../../src/domain/solar/calibration.js';
import { parseTime, TODAY } from '../../helpers/builders.js';

const SYSTEM = { ...SOLAR_SYSTEM, revision: 1 };

function buildActuals(dayCount, actualKwh, predictedKwh = 10) {
  return new Array(dayCount).fill({ actualKwh, predictedKwh, systemRevision: 1 });
}

test.each([
  ['stays at 1 with two logged days', buildActuals(2, 12), 1],
  ['is clamped to 1.5', buildActuals(3, 30), 1.5],
  ['is clamped to 0.5', buildActuals(3, 0), 0.5],
  ['stays at 1 when nothing was predicted', buildActuals(3, 5, 0), 1],
  ['uses only the last 14 logged days', [...buildActuals(5, 6), ...buildActuals(14, 11)], 1.1],
])('the factor %s', (title, solarActuals, expectedFactor) => {
  expect(computeCalibration(solarActuals, SYSTEM).factor).toBeCloseTo(expectedFactor);
});

test.each([
  ['16:00', TODAY - 1],
  ['16:30', TODAY],
])('at %s in Berlin, the last loggable day follows the sunset', (time, expectedDay) => {
  const { lastDay } = getLoggableDays({
    solarActuals: [],
    solarSystem: SYSTEM,
    zone: GERMANY,
    nowMs: parseTime(time),
  });

  expect(lastDay).toBe(expectedDay);
});
