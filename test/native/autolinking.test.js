import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { listFiles, PROJECT_ROOT, readSources } from './nativeSources.js';

const MODULES_DIRECTORY = path.join(PROJECT_ROOT, 'modules');
const AUTOLINKING_CLI = path.join(PROJECT_ROOT, 'node_modules/expo/bin/autolinking');
const MODULE_NAMES = listFiles(MODULES_DIRECTORY, 'expo-module.config.json').map(path.dirname);

/** Returns the modules that autolinking resolves for `platform`, keyed by package name. */
function resolveModules(platform) {
  const cliArguments = [AUTOLINKING_CLI, 'resolve', '--platform', platform, '--json'];
  const output = execFileSync(process.execPath, cliArguments, { cwd: PROJECT_ROOT });
  const { modules } = JSON.parse(output);
  return Object.fromEntries(modules.map((resolved) => [resolved.packageName, resolved]));
}

let appleModules;
let androidModules;

beforeAll(() => {
  appleModules = resolveModules('apple');
  androidModules = resolveModules('android');
});

test.each(MODULE_NAMES)('links %s on iOS to a class in its Swift sources', (moduleName) => {
  const [{ class: className }] = appleModules[moduleName].modules;

  expect(readSources(`modules/${moduleName}`, '.swift')).toContain(`class ${className}: Module`);
});

test.each(MODULE_NAMES)('links %s on Android to a class in its Kotlin sources', (moduleName) => {
  const [{ classifier }] = androidModules[moduleName].projects[0].modules;
  const [, packageName, className] = classifier.match(/(.+)\.(\w+)$/);

  const source = readSources(`modules/${moduleName}`, '.kt');

  expect(source).toContain(`package ${packageName}`);
  expect(source).toContain(`class ${className} : Module()`);
});

test('registers the launch subscriber that excludes the database from iCloud backup', () => {
  expect(appleModules['widget-store'].appDelegateSubscribers).toEqual(['DatabaseBackupSubscriber']);
});
