import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
// Friday 15:02 in Germany.
const DEFAULT_TIME = '2027-05-14T13:02Z';
// Includes Metro's first build of the bundle.
const LOAD_TIMEOUT_MS = 300_000;

function findChromiumPath() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!chromiumPath) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  return chromiumPath;
}

export function launchBrowser() {
  return chromium.launch({ executablePath: findChromiumPath() });
}

/** Opens the preview at phone size. Without a `scenario`, it is the persistent fresh install. */
export async function openPreview(
  browser,
  { previewUrl, scenario, viewport = { width: 390, height: 844 } },
) {
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    locale: 'en-GB',
    timezoneId: 'America/New_York',
    reducedMotion: 'reduce',
  });
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  const query = new URLSearchParams({ time: DEFAULT_TIME, ...(scenario && { scenario }) });
  await page.goto(`${previewUrl}/?${query}`, { timeout: LOAD_TIMEOUT_MS });
  return { page, errors };
}
