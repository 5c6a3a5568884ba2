// Usage: npm run screenshots -- [--width 390] [--only <name pattern>]
import { parseArgs } from 'node:util';
import { SCREENSHOT_STATES } from './screenshotStates.js';
import { dragAcrossChart, fillField, pressControl } from './support/actions.js';
import { launchBrowser, openPreview } from './support/browser.js';
import { runWithPreviewServer } from './support/previewServer.js';

const OUTPUT_DIRECTORY = 'screenshots';
const HEIGHT_BY_WIDTH = { 320: 640, 390: 844, 430: 932 };
const SETTLE_DELAY_MS = 600;

const { values: options } = parseArgs({
  options: {
    width: { type: 'string', multiple: true, default: Object.keys(HEIGHT_BY_WIDTH) },
    only: { type: 'string', default: '' },
  },
});

function runStep(page, step) {
  if (typeof step === 'string') return pressControl(page, step);
  if (step.field) return fillField(page, step.field, step.text);
  if (step.chart) return dragAcrossChart(page, step.chart, step.fractions);
  return page
    .getByText(step.scrollTo, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}

async function captureWidth(browser, previewUrl, width) {
  const states = Object.entries(SCREENSHOT_STATES).filter(([name]) => name.match(options.only));
  for (const [name, [scenario, ...steps]] of states) {
    const viewport = { width, height: HEIGHT_BY_WIDTH[width] };
    const { page, errors } = await openPreview(browser, { previewUrl, scenario, viewport });
    await page.getByRole('heading').first().waitFor();
    for (const step of steps) await runStep(page, step);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    const path = `${OUTPUT_DIRECTORY}/${width}/${name}.png`;
    await page.screenshot({ path });
    await page.close();
    console.log(path, ...errors);
  }
}

await runWithPreviewServer(async (previewUrl) => {
  const browser = await launchBrowser();
  try {
    await Promise.all(
      options.width.map((width) => captureWidth(browser, previewUrl, Number(width))),
    );
  } finally {
    await browser.close();
  }
});
