import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { listCaptures, listFiles, PROJECT_ROOT } from './nativeSources.js';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins', 'src/theme', 'widgets'];
const EXPO_CLI = path.join(PROJECT_ROOT, 'node_modules/expo/bin/cli');

/** Runs the Expo CLI offline in `directory` and returns its standard output. */
export function runExpo(directory, cliArguments) {
  return execFileSync(process.execPath, [EXPO_CLI, ...cliArguments], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Copies the project into `directory` and generates the native project of `platform` there. */
export function prebuildProject(directory, platform) {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), { recursive: true });
  }
  const nodeModules = path.join(PROJECT_ROOT, 'node_modules');
  fs.symlinkSync(nodeModules, path.join(directory, 'node_modules'), 'junction');
  runExpo(directory, ['prebuild', '--no-install', '--platform', platform]);
}

/** Parses `xml`, with attributes as properties named without their namespace. */
export function parseAndroidXml(xml) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (tagName) => tagName === 'action',
  });
  return parser.parse(xml);
}

/** Returns every resource that the XML files in `resourceDirectory` define, as `type/name`. */
export function listAndroidResources(resourceDirectory) {
  const resources = [];
  for (const filePath of listFiles(resourceDirectory, '.xml')) {
    const xml = fs.readFileSync(path.join(resourceDirectory, filePath), 'utf8');
    const valueMatches = [...xml.matchAll(/<(?:item type=")?(\w+)"? name="([\w.]+)"/g)];
    resources.push(
      `${path.dirname(filePath)}/${path.basename(filePath, '.xml')}`,
      ...valueMatches.map(([, type, name]) => `${type}/${name}`),
      ...listCaptures(xml, /"@\+(id\/\w+)"/g),
    );
  }
  return resources;
}
