import { act, fireEvent, screen } from '@testing-library/react-native';
import { DISHWASHER, ELECTRIC_CAR } from '../../dev/sampleData.js';
import { getNightDipPrice, parseTime } from '../helpers/builders.js';
import {
  fillFields,
  getControl,
  pressControls,
  renderApp,
  waitForIdle,
} from '../helpers/renderApp.js';

async function openDevices(scenario) {
  const services = await renderApp({ isPro: true, getPrice: getNightDipPrice, ...scenario });
  await pressControls('Devices');
  return services;
}

describe('editor', () => {
  test('adds one device when Save is pressed twice', async () => {
    await openDevices();
    await pressControls('Dishwasher');
    const saveButton = getControl('Save device');

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitForIdle();

    expect(screen.getAllByText('3 h 30 min · done by 07:00')).toHaveLength(1);
  });

  test('shows a name with quotes, emoji and braces as typed', async () => {
    const name = `"Bob's" 🚗 {{time}}`;
    await openDevices();
    await pressControls('Dishwasher');

    await fillFields({ Name: name });
    await pressControls('Save device');

    expect(screen.getByText(name)).toBeVisible();
  });

  test('keeps a typed name when the kind changes', async () => {
    await openDevices();
    await pressControls('Dishwasher');
    await fillFields({ Name: 'Upstairs' });

    await pressControls('Electric car');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Upstairs');
  });

  test("applies the new kind's defaults to unedited fields", async () => {
    await openDevices();

    await pressControls('Dishwasher', 'Washing machine');

    expect(screen.getByLabelText('Run time')).toHaveDisplayValue('150');
  });

  test('refuses an EV target at the current level', async () => {
    await openDevices();
    await pressControls('Electric car');

    await fillFields({ 'Current level': '80' });
    await pressControls('Save device');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The target must be above the current level',
    );
  });

  test('returns to the list after a confirmed deletion', async () => {
    await openDevices({ devices: [DISHWASHER] });

    await pressControls('Dishwasher', 'Edit', 'Delete device', '^Delete$');

    expect(screen.getByText('Add your first device')).toBeVisible();
  });
});

test('gives the level that an EV reaches when it cannot finish', async () => {
  await openDevices({ devices: [ELECTRIC_CAR], nowMs: parseTime('06:00') });

  expect(screen.getByText('Start now to reach 47% by 07:30')).toBeVisible();
});

describe('detail', () => {
  test('gives both delay timer settings', async () => {
    await openDevices({ devices: [DISHWASHER], nowMs: parseTime('15:00') });

    await pressControls('Dishwasher');

    expect(screen.getByLabelText('Delay timer: start in 11 h')).toBeVisible();
    expect(screen.getByLabelText('or end in 13 h')).toBeVisible();
  });

  test("replans an EV from today's level", async () => {
    await openDevices({ devices: [ELECTRIC_CAR] });

    await pressControls('Family car', 'Battery level');
    await fillFields({ 'Current level': '69' });
    await pressControls('Save');

    expect(screen.getByText('36 min at 11 kW')).toBeVisible();
  });

  test.each([
    ['granted', 'Reminder set for tomorrow 01:45'],
    ['denied', 'Notifications are off'],
  ])('after "Remind me" and a %s permission says "%s"', async (permissionAnswer, expectedText) => {
    await openDevices({ devices: [DISHWASHER], permission: 'undetermined', permissionAnswer });

    await pressControls('Dishwasher', 'Remind me');

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('closes on a refund', async () => {
    const { billing } = await openDevices({ devices: [DISHWASHER] });
    await pressControls('Dishwasher');

    await act(billing.refundPurchase);

    expect(screen.getByRole('button', { name: 'Buy Pro' })).toBeVisible();
  });
});
