import { screen } from '@testing-library/react-native';
import { DYNAMIC_TARIFF, FIXED_TARIFF, SOLAR_SYSTEM } from '../../dev/sampleData.js';
import { getNightDipPrice } from '../helpers/builders.js';
import { fillFields, pressControls, renderApp } from '../helpers/renderApp.js';

test.each([
  ['no tariff', []],
  ['a fixed tariff', [FIXED_TARIFF]],
  ['a dynamic tariff', [DYNAMIC_TARIFF]],
])(
  'check 5: a dishwasher allowed 18:00–07:00 is planned for 02:00–04:00 with %s',
  async (title, tariffs) => {
    await renderApp({ isPro: true, tariffs, getPrice: getNightDipPrice });

    await pressControls('Devices', 'Dishwasher');
    await fillFields({ 'Average power': '2', 'Run time': '120' });
    await pressControls('Save device', 'Dishwasher');

    expect(screen.getByLabelText('Earliest start 18:00')).toBeVisible();
    expect(screen.getByLabelText('Finish by 07:00')).toBeVisible();
    expect(screen.getByText('02:00–04:00')).toBeVisible();
  },
);

test('check 6: an EV of 60 kWh from 20 to 80% at 11 kW takes 196 minutes', async () => {
  await renderApp({ isPro: true });

  await pressControls('Devices', 'Electric car');
  await fillFields({
    'Battery size': '60',
    'Current level': '20',
    'Target level': '80',
    'Charger power': '11',
  });

  expect(screen.getByText('Charging takes 196 minutes')).toBeVisible();
});

function parseKwh(text) {
  return Number(text.match(/([\d.]+) kWh/)[1]);
}

function readTodayKwh() {
  return parseKwh(screen.getByLabelText(/^Expected today/).props['aria-label']);
}

test('check 7: three days logged at 1.2 × predicted calibrate to 1.2 and raise predictions by 20%', async () => {
  await renderApp({
    isPro: true,
    solarSystem: { ...SOLAR_SYSTEM, peakKw: 30 },
    nowMs: Date.parse('2027-06-15T10:00Z'),
  });
  await pressControls('Solar');
  const uncalibratedKwh = readTodayKwh();

  for (let dayCount = 0; dayCount < 3; dayCount += 1) {
    await pressControls('Log actual');
    const predictedKwh = parseKwh(screen.getByText(/^Predicted [\d.]+ kWh$/).props.children);
    await fillFields({ 'Produced that day': (1.2 * predictedKwh).toFixed(2) });
    await pressControls('Save');
  }

  expect(screen.getByText('Calibration × 1.20')).toBeVisible();
  expect(readTodayKwh() / uncalibratedKwh).toBeCloseTo(1.2);
});
