import { range } from 'd3-array';
import { BERLIN, GERMANY, SOLAR_SYSTEM } from '../../../dev/sampleData.js';
import { buildHourlyPrices } from '../../../src/domain/prices/hourlyPrices.js';
import { computeClearSkyFactor } from '../../../src/domain/solar/clearSky.js';
import { estimateCloudCover } from '../../../src/domain/solar/cloudCover.js';
import { findSolarGridWindows, predictSolarDay } from '../../../src/domain/solar/forecast.js';
import { parseIsoDate } from '../../../src/domain/time/calendar.js';
import { buildPrices, buildSlots, parseInterval, parseTime } from '../../helpers/builders.js';

const MIDSUMMER = parseIsoDate('2027-06-21');

describe('clear-sky factor', () => {
  test('is zero at night', () => {
    expect(computeClearSkyFactor(parseTime('02:00'), SOLAR_SYSTEM)).toBe(0);
  });

  test('is 0.79 for a flat panel under the equinox sun at its zenith', () => {
    const panel = { lat: 0, lon: -5.6, tiltDeg: 0, azimuthDeg: 180 };

    expect(computeClearSkyFactor(Date.parse('2027-03-20T12:00Z'), panel)).toBeCloseTo(0.79);
  });

  test('favors an east-facing panel in the morning', () => {
    const [east, west] = [90, 270].map((azimuthDeg) =>
      computeClearSkyFactor(Date.parse('2027-06-21T08:00+02:00'), { ...SOLAR_SYSTEM, azimuthDeg }),
    );

    expect(east).toBeGreaterThan(3 * west);
  });
});

test('full cloud cover leaves a quarter of the clear-sky yield', () => {
  const [clear, overcast] = [0, 100].map((cloudPct) =>
    predictSolarDay({
      solarSystem: SOLAR_SYSTEM,
      cloudDays: [{ epochDay: MIDSUMMER, cloudPct }],
      zone: GERMANY,
      epochDay: MIDSUMMER,
      calibrationFactor: 1,
    }),
  );

  expect(overcast.totalKwh / clear.totalKwh).toBeCloseTo(0.25);
});

describe('cloud cover', () => {
  /** `dailyPowerMw` starts on 15 June, when the clear-sky yield is nearly constant. */
  function estimateDay(epochDay, dailyPowerMw, hourCount = dailyPowerMw.length * 24) {
    const generationSlots = buildSlots(range(hourCount), { start: '2027-06-15T00:00+02:00' }).map(
      (slot, hour) => ({ ...slot, powerMw: dailyPowerMw[Math.floor(hour / 24)] }),
    );
    const days = estimateCloudCover({
      generationSlots,
      zone: GERMANY,
      ...BERLIN,
      today: MIDSUMMER,
    });
    return days.find((day) => day.epochDay === epochDay);
  }
  const SIX_CLEAR_DAYS = [1000, 1000, 1000, 1000, 1000, 1000];

  test.each([
    [1000, 0],
    [700, 40],
    [100, 100],
  ])('maps %i MW against a best day of 1000 to %i%%', (powerMw, expectedPct) => {
    expect(estimateDay(MIDSUMMER, [...SIX_CLEAR_DAYS, powerMw]).cloudPct).toBeCloseTo(
      expectedPct,
      -0.3,
    );
  });

  test('labels an unpublished day typical, at the recent mean', () => {
    expect(estimateDay(MIDSUMMER + 1, [...SIX_CLEAR_DAYS, 475])).toMatchObject({
      cloudPct: expect.closeTo(10, 0),
      isTypical: true,
    });
  });

  test('ignores an incomplete day', () => {
    expect(estimateDay(MIDSUMMER + 1, [...SIX_CLEAR_DAYS, 1000, 1000], 180).isTypical).toBe(true);
  });

  test('uses 50% with fewer than 7 days of production', () => {
    expect(estimateDay(MIDSUMMER - 1, [...SIX_CLEAR_DAYS, 0])).toMatchObject({
      cloudPct: 50,
      isTypical: true,
    });
  });
});

describe('solar and grid windows', () => {
  const slots = buildSlots(buildPrices(24, { 10: 20, 11: 20, 12: 20 }));
  const hourlyPrices = buildHourlyPrices({ slots, zone: GERMANY, tariffs: [] });

  function buildDayFromTen(hourlyKwh) {
    return {
      hours: hourlyKwh.map((predictedKwh, index) => ({
        startMs: parseTime(`${10 + index}:00`),
        predictedKwh,
      })),
    };
  }

  test('need half of the peak production and a cheap market', () => {
    expect(findSolarGridWindows([buildDayFromTen([1.9, 2, 4, 4])], hourlyPrices)).toMatchObject([
      parseInterval('11:00', '13:00'),
    ]);
  });

  test('need production above zero', () => {
    expect(findSolarGridWindows([buildDayFromTen([0, 0])], hourlyPrices)).toEqual([]);
  });

  test('need a published price', () => {
    expect(findSolarGridWindows([buildDayFromTen([4, 4])], [])).toEqual([]);
  });
});
