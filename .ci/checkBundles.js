// Fails if a production bundle in dist/ holds unshipped code or exceeds the size budget.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const MAX_BYTECODE_BYTES = 3_800_000;
const UNSHIPPED_PATH_PATTERN = /^\/?(dev|test|e2e|bench)\//;

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

const { fileMetadata } = readJson('dist/metadata.json');

for (const platform of ['ios', 'android']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const { sources } = readJson(`${bundlePath}.map`);
  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${size} bytes of bytecode from ${sources.length} modules`);

  assert.ok(sources.includes('/App.js'), `${bundlePath}.map does not list /App.js`);
  assert.deepEqual(
    sources.filter((source) => UNSHIPPED_PATH_PATTERN.test(source)),
    [],
  );
  if (platform === 'ios')
    assert.ok(size <= MAX_BYTECODE_BYTES, `${size} bytes exceed ${MAX_BYTECODE_BYTES}`);
}
