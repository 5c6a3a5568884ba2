import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { dragAcrossChart, fillField, pressControls, waitForText } from './support/actions.js';
import { launchBrowser, openPreview } from './support/browser.js';

const previewUrl = process.env.PREVIEW_URL;
const browser = await launchBrowser();

after(() => browser.close());

/** Defines a test that runs `runFlow(page)` in `scenario` and fails on any console error. */
function defineFlowTest(title, scenario, runFlow) {
  test(title, async () => {
    const { page, errors } = await openPreview(browser, { previewUrl, scenario });
    await runFlow(page);
    await page.close();
    assert.deepEqual(errors, []);
  });
}

async function readChartAt(page, fraction) {
  await pressControls(page, 'Charts');
  await dragAcrossChart(page, '48-hour', [0.3, fraction]);
  return page.getByRole('slider').getAttribute('aria-valuetext');
}

defineFlowTest('onboarding leads to Now and the 48-hour chart', null, async (page) => {
  await pressControls(page, 'Germany', 'Continue');
  await fillField(page, 'Price per kWh', '30');
  await pressControls(page, 'Continue', 'Allow notifications');
  await waitForText(page, '24.36 c/kWh above market');

  assert.equal(
    await readChartAt(page, 0.79),
    'Tomorrow 13:00–14:00, Cheap, market −2.28 c/kWh, you pay 30.00 c/kWh',
  );
});

defineFlowTest('a time-of-use tariff shows on Now and in the chart', 'no-tariff', async (page) => {
  await pressControls(page, 'Add your tariff', 'Time of use');
  await fillField(page, 'Day (all other times)', '32,5');
  await fillField(page, 'Night', '21');
  await pressControls(page, 'Every day', 'From', 'toggle keyboard');
  await page.getByRole('dialog').getByRole('textbox').last().pressSequentially('36');
  await pressControls(page, 'OK', 'Done', 'Save tariff');

  await waitForText(page, 'Next cheap window 22:36–06:00');
  await page.getByLabel('You pay 32.50 c/kWh incl. VAT').waitFor();
  assert.match(await readChartAt(page, 0.6), /^Tomorrow 03:00.*you pay 21\.00 c\/kWh$/);
});

defineFlowTest(
  'buying Pro from the lock leads to Statistics and its export',
  null,
  async (page) => {
    await pressControls(page, 'Germany', 'Continue', 'Skip', 'Not now');
    await pressControls(page, 'Settings', 'Statistics', 'Buy Pro', 'Buy for', 'Done');
    await waitForText(page, '30 of 30 days');

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      pressControls(page, 'Export CSV'),
    ]);

    const csvText = await readFile(await download.path(), 'utf8');
    assert.equal(csvText.trimEnd().split('\n').length, 721);
  },
);

defineFlowTest('a purchase survives a reload', null, async (page) => {
  await pressControls(page, 'France', 'Continue', 'Skip', 'Not now');
  await pressControls(page, 'Devices', 'Buy Pro', 'Buy for', 'Done');

  await page.reload();

  await waitForText(page, 'Add your first device');
});

defineFlowTest('an added device gets a window and a reminder', 'pro', async (page) => {
  await pressControls(page, 'Devices', 'Dishwasher');
  await fillField(page, 'Name', 'Kitchen');
  await fillField(page, 'Run time', '120');
  await pressControls(page, 'Save device', 'Kitchen', 'Remind me');

  await waitForText(page, '02:15–04:15');
  await waitForText(page, 'Reminder set for tomorrow 02:00');
});

defineFlowTest('solar is set up and a past day is logged', 'pro', async (page) => {
  await pressControls(page, 'Solar', 'Set up solar', 'Use my location');
  await fillField(page, 'Peak power', '5,2');
  await pressControls(page, 'Save panels', 'Log actual', 'Date', '10$', 'OK');
  await fillField(page, 'Produced that day', '21,5');
  await pressControls(page, 'Save', 'Logged days');

  await page.getByRole('button', { name: /^10 May 2027.*21\.5 kWh/ }).waitFor();
});
