import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { runWithPreviewServer } from './support/previewServer.js';

await runWithPreviewServer(async (previewUrl) => {
  const testRunner = spawn(
    process.execPath,
    ['--test', '--test-reporter=spec', 'e2e/flows.test.js'],
    {
      env: { ...process.env, PREVIEW_URL: previewUrl },
      stdio: 'inherit',
    },
  );
  const [exitCode] = await once(testRunner, 'exit');
  process.exitCode = exitCode ?? 1;
});
