import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { XMLValidator } from 'fast-xml-parser';
import { colors } from '../../src/theme/theme.js';
import { listCaptures, listFiles, readSources } from './nativeSources.js';
import { listAndroidResources, parseAndroidXml, prebuildProject } from './prebuildProject.js';

const outputDirectory = path.join(os.tmpdir(), `kilospot-android-${process.pid}`);
const androidDirectory = path.join(outputDirectory, 'android/app/src/main');

let manifest;

function readAndroidFile(filePath) {
  return fs.readFileSync(path.join(androidDirectory, filePath), 'utf8');
}

function getReceiver(className) {
  const receivers = manifest.application.receiver;
  return receivers.find(({ name }) => name === `app.kilospot.widgets.${className}`);
}

function listActions(receiver) {
  return receiver['intent-filter'].action.map(({ name }) => name);
}

beforeAll(() => {
  prebuildProject(outputDirectory, 'android');
  manifest = parseAndroidXml(readAndroidFile('AndroidManifest.xml')).manifest;
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe('Android widgets', () => {
  const kotlinSource = readSources('widgets/android', '.kt');

  test.each([
    ['SmallWidgetProvider', '@xml/widget_small_info'],
    ['MediumWidgetProvider', '@xml/widget_medium_info'],
    ['LargeWidgetProvider', '@xml/widget_large_info'],
    ['SolarDayWidgetProvider', '@xml/widget_solar_day_info'],
    ['SolarWeekWidgetProvider', '@xml/widget_solar_week_info'],
  ])('%s is a widget provider described by %s', (className, resource) => {
    const receiver = getReceiver(className);

    expect(listActions(receiver)).toEqual(['android.appwidget.action.APPWIDGET_UPDATE']);
    expect(receiver['meta-data']).toEqual({ name: 'android.appwidget.provider', resource });
  });

  test.each([
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.MY_PACKAGE_REPLACED',
    'android.intent.action.TIME_SET',
    'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
  ])('the refresh receiver handles %s', (action) => {
    expect(listActions(getReceiver('WidgetRefreshReceiver'))).toContain(action);
  });

  test('the refresh receiver handles the action that the widget store sends', () => {
    const moduleSource = readSources('modules/widget-store', '.kt');
    const [action] = listCaptures(moduleSource, /ACTION_REFRESH = "(.+)"/g);

    expect(listActions(getReceiver('WidgetRefreshReceiver'))).toContain(action);
  });

  test('every receiver is a class in the app module', () => {
    const packageDirectory = 'java/app/kilospot/widgets';
    const fileNames = listFiles(path.join(androidDirectory, packageDirectory), '.kt');
    const source = fileNames.map((name) => readAndroidFile(`${packageDirectory}/${name}`)).join('');

    const implementedReceivers = listCaptures(source, /^class (\w+)/gm).map(getReceiver);

    expect(implementedReceivers).toEqual(expect.arrayContaining(manifest.application.receiver));
  });

  test('no receiver is exported to other apps', () => {
    const receivers = manifest.application.receiver;

    expect(receivers.filter(({ exported }) => exported !== 'false')).toEqual([]);
  });

  test('every resource named by a receiver, a widget resource or Kotlin code exists', () => {
    const xmlReference = /@(\w+\/[\w.]+)/g;
    const kotlinReferences = listCaptures(kotlinSource, /[^.\w]R\.(\w+\.\w+)/g);
    const references = [
      ...listCaptures(JSON.stringify(manifest.application.receiver), xmlReference),
      ...listCaptures(readSources('widgets/android/res', '.xml'), xmlReference),
      ...kotlinReferences.map((reference) => reference.replace('.', '/')),
    ];

    const resources = listAndroidResources(path.join(androidDirectory, 'res'));

    expect(references.filter((reference) => !resources.includes(reference))).toEqual([]);
  });

  test('every XML file is well-formed', () => {
    const filePaths = listFiles(androidDirectory, '.xml');

    const malformedPaths = filePaths.filter(
      (filePath) => XMLValidator.validate(readAndroidFile(filePath)) !== true,
    );

    expect(malformedPaths).toEqual([]);
  });
});

describe('Android app', () => {
  test('requests only the permissions that it uses', () => {
    const requested = manifest['uses-permission'].filter(({ node }) => node !== 'remove');

    expect(requested.map(({ name }) => name).sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.INTERNET',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test.each([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.READ_APP_BADGE',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('removes %s from the merged manifest', (name) => {
    expect(manifest['uses-permission']).toContainEqual({ name, node: 'remove' });
  });

  test('turns backup off', () => {
    expect(manifest.application.allowBackup).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', (transport) => {
    const rulesPath = `res/${manifest.application.dataExtractionRules.replace('@', '')}.xml`;

    const rules = parseAndroidXml(readAndroidFile(rulesPath))['data-extraction-rules'];

    const domains = rules[transport].exclude.map(({ domain }) => domain);
    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });
});

test.each(['surface', 'text', 'accent', 'cheap', 'medium', 'expensive', 'solar'])(
  'the widgets use the theme color %s',
  (name) => {
    const xml = readAndroidFile('res/values/widget_theme.xml');

    expect(xml).toContain(`<color name="widget_${name}">${colors[name]}</color>`);
  },
);
