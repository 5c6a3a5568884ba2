import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins.js';
import { XMLValidator } from 'fast-xml-parser';
import { colors } from '../../src/theme/theme.js';
import { listCaptures, listFiles, PROJECT_ROOT, readSources } from './nativeSources.js';
import {
  listAndroidResources,
  parseAndroidXml,
  prebuildProject,
  runExpo,
} from './prebuildProject.js';

const { unquote } = IOSConfig.XcodeUtils;

const APP_GROUP_ENTITLEMENTS = { 'com.apple.security.application-groups': ['group.app.kilospot'] };
const APP_INFO_PLIST = 'Kilospot/Info.plist';

const outputDirectory = path.join(os.tmpdir(), `kilospot-prebuild-${process.pid}`);
const androidDirectory = path.join(outputDirectory, 'android/app/src/main');

let xcodeProject;
let manifest;

function readIosFile(filePath) {
  return fs.readFileSync(path.join(outputDirectory, 'ios', filePath), 'utf8');
}

function readPlist(filePath) {
  return plist.parse(readIosFile(filePath));
}

function readAndroidFile(filePath) {
  return fs.readFileSync(path.join(androidDirectory, filePath), 'utf8');
}

function getTarget(targetName) {
  const [, target] = IOSConfig.Target.findNativeTargetByName(xcodeProject, targetName);
  return target;
}

function getBuildSetting(targetName, settingName) {
  const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(xcodeProject, {
    targetName,
  });
  return unquote(buildSettings[settingName]);
}

function listBuildPhaseFiles(targetName, phaseType) {
  const { objects } = xcodeProject.hash.project;
  const phases = getTarget(targetName).buildPhases.map(({ value }) => objects[phaseType][value]);
  const buildFiles = phases.find(Boolean).files.map(({ value }) => objects.PBXBuildFile[value]);
  return buildFiles.map(({ fileRef }) => unquote(objects.PBXFileReference[fileRef].path));
}

function getReceiver(className) {
  const receivers = manifest.application.receiver;
  return receivers.find(({ name }) => name === `app.kilospot.widgets.${className}`);
}

function listActions(receiver) {
  return receiver['intent-filter'].action.map(({ name }) => name);
}

beforeAll(() => {
  prebuildProject(outputDirectory);
  xcodeProject = IOSConfig.XcodeUtils.getPbxproj(outputDirectory);
  manifest = parseAndroidXml(readAndroidFile('AndroidManifest.xml')).manifest;
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

describe('iOS widget extension', () => {
  test('is an app extension target', () => {
    const { productType } = getTarget('KilospotWidgets');

    expect(unquote(productType)).toBe('com.apple.product-type.app-extension');
  });

  test('declares the WidgetKit extension point', () => {
    const { NSExtension } = readPlist(getBuildSetting('KilospotWidgets', 'INFOPLIST_FILE'));

    expect(NSExtension).toEqual({ NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' });
  });

  test("has a bundle identifier under the app's", () => {
    const bundleIdentifier = getBuildSetting('KilospotWidgets', 'PRODUCT_BUNDLE_IDENTIFIER');

    expect(bundleIdentifier).toBe('app.kilospot.widgets');
  });

  test('is a dependency of the app', () => {
    const [{ value: dependencyId }] = getTarget('Kilospot').dependencies;

    const { PBXNativeTarget, PBXTargetDependency } = xcodeProject.hash.project.objects;
    const dependency = PBXNativeTarget[PBXTargetDependency[dependencyId].target];

    expect(unquote(dependency.name)).toBe('KilospotWidgets');
  });

  test('is embedded in the app', () => {
    const embeddedFiles = listBuildPhaseFiles('Kilospot', 'PBXCopyFilesBuildPhase');

    expect(embeddedFiles).toEqual(['KilospotWidgets.appex']);
  });

  test('compiles every widget source and the generated theme', () => {
    const sourceFiles = listFiles(path.join(PROJECT_ROOT, 'widgets/ios'), '.swift');

    const compiledFiles = listBuildPhaseFiles('KilospotWidgets', 'PBXSourcesBuildPhase');

    expect(compiledFiles.sort()).toEqual([...sourceFiles, 'Theme.swift'].sort());
  });

  test.each([
    ['MARKETING_VERSION', 'CFBundleShortVersionString'],
    ['CURRENT_PROJECT_VERSION', 'CFBundleVersion'],
  ])("sets %s to the app's %s", (settingName, infoKey) => {
    expect(getBuildSetting('KilospotWidgets', settingName)).toBe(
      readPlist(APP_INFO_PLIST)[infoKey],
    );
  });

  test("has the app's deployment target", () => {
    const expected = getBuildSetting('Kilospot', 'IPHONEOS_DEPLOYMENT_TARGET');

    expect(getBuildSetting('KilospotWidgets', 'IPHONEOS_DEPLOYMENT_TARGET')).toBe(expected);
  });

  test('is declared to EAS Build', () => {
    const { extra } = JSON.parse(runExpo(outputDirectory, ['config', '--json']));

    expect(extra.eas.build.experimental.ios.appExtensions).toEqual([
      {
        targetName: 'KilospotWidgets',
        bundleIdentifier: 'app.kilospot.widgets',
        entitlements: APP_GROUP_ENTITLEMENTS,
      },
    ]);
  });

  test('declares every theme value that its sources use', () => {
    const source = readSources('widgets/ios', '.swift');
    const usedNames = listCaptures(source, /Theme(?:Color|Opacity)\.(\w+)/g);

    const declaredNames = listCaptures(readIosFile('KilospotWidgets/Theme.swift'), /let (\w+)/g);

    expect(new Set(declaredNames)).toEqual(new Set(usedNames));
  });
});

describe.each(['Kilospot', 'KilospotWidgets'])('iOS target %s', (targetName) => {
  test('has the App Group as its only entitlement, without remote push', () => {
    const entitlements = readPlist(getBuildSetting(targetName, 'CODE_SIGN_ENTITLEMENTS'));

    expect(entitlements).toEqual(APP_GROUP_ENTITLEMENTS);
  });

  test('names the App Group in its Info.plist', () => {
    const infoPlist = readPlist(getBuildSetting(targetName, 'INFOPLIST_FILE'));

    expect(infoPlist.WidgetAppGroup).toBe('group.app.kilospot');
  });

  test('builds for iPhone only', () => {
    expect(getBuildSetting(targetName, 'TARGETED_DEVICE_FAMILY')).toBe('1');
  });
});

describe('iOS app', () => {
  test('may run the background task', () => {
    expect(readPlist(APP_INFO_PLIST)).toMatchObject({
      UIBackgroundModes: expect.arrayContaining(['processing']),
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  test('has a purpose text for while-in-use location only', () => {
    const infoKeys = Object.keys(readPlist(APP_INFO_PLIST));

    const purposeKeys = infoKeys.filter((key) => key.endsWith('UsageDescription'));

    expect(purposeKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
  });

  test('gives the solar forecast as the purpose of location access', () => {
    expect(readPlist(APP_INFO_PLIST).NSLocationWhenInUseUsageDescription).toContain('solar panels');
  });

  test('asks for approximate location', () => {
    expect(readPlist(APP_INFO_PLIST).NSLocationDefaultAccuracyReduced).toBe(true);
  });
});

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

describe.each(['surface', 'text', 'accent', 'cheap', 'medium', 'expensive', 'solar'])(
  'the theme colour %s',
  (name) => {
    test('has the same value on iOS', () => {
      const source = readIosFile('KilospotWidgets/Theme.swift');
      const [declaration] = source.match(new RegExp(`let ${name} = .+`));

      const channels = listCaptures(declaration, /: ([\d.]+)/g);
      const bytes = Buffer.from(channels.map((channel) => Math.round(channel * 255)));

      expect(`#${bytes.toString('hex').toUpperCase()}`).toBe(colors[name]);
    });

    test('has the same value on Android', () => {
      const xml = readAndroidFile('res/values/widget_theme.xml');

      expect(xml).toContain(`<color name="widget_${name}">${colors[name]}</color>`);
    });
  },
);
