import { screen } from '@testing-library/react-native';
import { DYNAMIC_TARIFF, FIXED_TARIFF, ITALY_CENTRE_NORTH, SPAIN } from '../../dev/sampleData.js';
import { fillFields, getControl, pressControls, renderApp } from '../helpers/renderApp.js';
import { buildFailingInsertSql } from '../helpers/sqliteConnection.js';

async function openEditor(scenario) {
  await renderApp({ tariffs: [FIXED_TARIFF], ...scenario });
  await pressControls('Settings', '^Tariff');
}

async function saveFixedPrice(text) {
  await fillFields({ 'Price per kWh': text });
  await pressControls('Save tariff');
}

describe('typed prices', () => {
  test('may have a decimal comma and spaces', async () => {
    await openEditor();

    await saveFixedPrice(' 28,50 ');

    expect(screen.getByText('Fixed · 28.5 c/kWh')).toBeVisible();
  });

  test('get an error with the allowed range', async () => {
    await openEditor();

    await saveFixedPrice('12abc');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 0 to 200');
  });

  test.each([
    ['Use 32', 'Fixed · 32 c/kWh'],
    ['Keep 0.32', 'Fixed · 0.32 c/kWh'],
  ])('below 1 are saved as answered: %s', async (answer, expectedSummary) => {
    await openEditor();
    await saveFixedPrice('0,32');

    await pressControls(answer);

    expect(screen.getByText(expectedSummary)).toBeVisible();
  });

  test('stay in the form with an error when the write fails', async () => {
    await openEditor({ sql: buildFailingInsertSql('tariffs') });

    await saveFixedPrice('41');

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Price per kWh')).toHaveDisplayValue('41');
  });
});

describe('unsaved changes', () => {
  test('are kept on "Keep editing"', async () => {
    await openEditor();
    await fillFields({ 'Price per kWh': '41' });

    await pressControls('Back', 'Keep editing');

    expect(screen.getByLabelText('Price per kWh')).toHaveDisplayValue('41');
  });

  test('are dropped on "Discard"', async () => {
    await openEditor();
    await fillFields({ 'Price per kWh': '41' });

    await pressControls('Back', 'Discard');

    expect(screen.getByText('Fixed · 30 c/kWh')).toBeVisible();
  });
});

describe('periods', () => {
  test('of the Italian template need only three prices', async () => {
    await openEditor({ zone: ITALY_CENTRE_NORTH });

    await pressControls('Time of use');
    await fillFields({ 'F1 peak': '33', 'F2 mid': '28', 'F3 (all other times)': '24' });
    await pressControls('Save tariff', '^Now');

    expect(screen.getByLabelText('You pay 33.00 c/kWh incl. VAT')).toBeVisible();
  });

  test('that overlap are refused by name', async () => {
    await openEditor({ zone: ITALY_CENTRE_NORTH });

    await pressControls('Time of use', 'Add a rate', 'Done');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Every day 12:00–14:00 overlaps Mon–Fri 08:00–19:00',
    );
  });

  test('need a price', async () => {
    await openEditor();

    await pressControls('Time of use', 'Save tariff');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 0 to 200');
  });

  test('of another tariff type do not block saving', async () => {
    await openEditor();

    await pressControls('Time of use', 'Save tariff', '^Fixed', 'Save tariff');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  test('on a dynamic tariff are prefilled with the markup', async () => {
    await openEditor({ tariffs: [DYNAMIC_TARIFF] });

    await pressControls('More options', 'Day and night$');

    expect(screen.getByLabelText('Total added in this period')).toHaveDisplayValue('15.5');
  });
});

test("breaks this hour's price down while the user types", async () => {
  await openEditor({ tariffs: [DYNAMIC_TARIFF] });

  await fillFields({ 'Added to the market price (fees, levies, margin)': '14' });

  expect(screen.getByLabelText('VAT 19% 5.70')).toBeVisible();
  expect(screen.getByText('35.70 c/kWh')).toBeVisible();
});

describe('regulated tariff', () => {
  test('is disabled outside Spain', async () => {
    await openEditor();

    expect(getControl('Regulated')).toBeDisabled();
  });

  test('adds taxes to a matched official price', async () => {
    await openEditor({ zone: SPAIN, tariffs: [] });

    await pressControls('Regulated', 'Match the official price');
    await fillFields({ 'This hour’s price before taxes': '20' });
    await pressControls('Done');

    expect(screen.getByText('25.44 c/kWh')).toBeVisible();
  });
});

describe('versions', () => {
  test('an edit adds one from today', async () => {
    await openEditor();

    await saveFixedPrice('35');
    await pressControls('^Tariff');

    expect(screen.getByText('Current, from 13 Jan 2027')).toBeVisible();
    expect(screen.getByText('From 1 Jan 2026')).toBeVisible();
  });

  test('deleting the current one restores the earlier one', async () => {
    await openEditor({ tariffs: [FIXED_TARIFF, { ...DYNAMIC_TARIFF, validFrom: '2027-01-01' }] });

    await pressControls('Delete the version from 1 Jan 2027', '^Delete$');

    expect(getControl('^Tariff')).toHaveTextContent(/Fixed · 30 c\/kWh/);
  });

  test.each([
    ['Keep them', 1],
    ['^Replace$', 0],
  ])('answering %s leaves %i later one', async (answer, expectedCount) => {
    await openEditor({ tariffs: [FIXED_TARIFF, { ...DYNAMIC_TARIFF, validFrom: '2027-03-01' }] });
    await saveFixedPrice('35');

    await pressControls(answer, '^Tariff');

    expect(screen.queryAllByText('From 1 Mar 2027')).toHaveLength(expectedCount);
  });

  test('all can be removed', async () => {
    await openEditor();

    await pressControls('Remove tariff', '^Delete$');

    expect(screen.getByText('Not set')).toBeVisible();
  });
});
