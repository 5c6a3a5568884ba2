import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as waitMs } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const EXPO_CLI_PATH = fileURLToPath(new URL('../../node_modules/expo/bin/cli', import.meta.url));
const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;

async function findFreePort() {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address();
  server.close();
  return port;
}

async function waitUntilReachable(url) {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const [{ status }] = await Promise.allSettled([fetch(url)]);
    if (status === 'fulfilled') return;
    await waitMs(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not answer within ${START_TIMEOUT_MS} ms`);
}

/** Serves the dev entry on a loopback port while `task(previewUrl)` runs. */
export async function runWithPreviewServer(task) {
  const port = await findFreePort();
  const server = spawn(
    process.execPath,
    [EXPO_CLI_PATH, 'start', 'dev', '--localhost', '--port', port],
    {
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  try {
    const previewUrl = `http://localhost:${port}`;
    await waitUntilReachable(previewUrl);
    await task(previewUrl);
  } finally {
    server.kill();
  }
}
