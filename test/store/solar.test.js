import { range } from 'd3-array';
import { SOLAR_SYSTEM } from '../../dev/sampleData.js';
import {
  selectCalibration,
  selectSolarDays,
  selectSolarLogEntry,
} from '../../src/store/selectors/solarSelectors.js';
import { TODAY } from '../helpers/builders.js';
import { launchStore } from '../helpers/launchStore.js';

const SOLAR_HOUSEHOLD = { isPro: true, solarSystem: SOLAR_SYSTEM };

test('calibration is still 1.2 after 30 logged days', async () => {
  const { actions, getState } = await launchStore(SOLAR_HOUSEHOLD);
  const entries = range(TODAY - 30, TODAY).map((epochDay) =>
    selectSolarLogEntry(getState(), epochDay),
  );

  for (const { epochDay, predictedKwh } of entries) {
    await actions.saveSolarActual(selectSolarLogEntry(getState(), epochDay), 1.2 * predictedKwh);
  }

  expect(selectCalibration(getState()).factor).toBeCloseTo(1.2, 6);
});

test.each([
  [8, 0],
  [5.2, 3],
])(
  'saving a 5.2 kW system as %d kW leaves %i days in the calibration',
  async (peakKw, expectedDayCount) => {
    const { actions, getState } = await launchStore({ ...SOLAR_HOUSEHOLD, loggedDayCount: 3 });

    await actions.saveSolarSystem({ ...SOLAR_SYSTEM, peakKw });

    expect(selectCalibration(getState()).dayCount).toBe(expectedDayCount);
  },
);

test('a day logged again after a system change counts towards the new calibration', async () => {
  const { actions, getState } = await launchStore({ ...SOLAR_HOUSEHOLD, loggedDayCount: 1 });

  await actions.saveSolarSystem({ ...SOLAR_SYSTEM, peakKw: 20 });

  await actions.saveSolarActual(selectSolarLogEntry(getState(), TODAY - 1), 7);

  expect(selectCalibration(getState()).dayCount).toBe(1);
});

test('a failed refresh keeps the cached forecast', async () => {
  const { actions, weatherSource, getState } = await launchStore(SOLAR_HOUSEHOLD);
  weatherSource.mode = 'offline';

  await actions.refreshCloudCover();

  expect(selectSolarDays(getState())[0]).toMatchObject({ cloudPct: 85, isTypical: false });
});
